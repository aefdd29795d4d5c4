// How likely an order is to trigger, from public candles alone. The share's past year is replayed
// from today's quote, starting once on each of its days, and the triggers are counted. A replay keeps
// each day's price move and volume together, so it knows that big moves come with heavy volume.
// Prices may be in any unit in the candles, and are satang in orders and quotes.

import { DAY } from '../calendar.js';
import { mean, sumOf } from '../lists.js';
import { BASIS_POINTS, isMetBy, triggerOf } from '../orders/conditions.js';

const FEWEST_DAYS = 40;
const HALF_HOURS = 48;

// Each replay is scaled from how wild and busy the share was then to how it is now. `memory` is the
// weight that yesterday's level keeps, `trust` how much of the difference is believed, and `fade`
// what is left of it a day later.
const SWING = { memory: 0.92, trust: 0.85, fade: 0.98 };
const VOLUME = { memory: 0.45, trust: 0.65, fade: 0.85 };
/** Today's own volume counts for half once this part of a usual day has traded. */
const TELLING_PART = 0.2;

/** The running level before each value, and after the last. */
function levelsBefore(values, { memory }) {
  const levels = [mean(values.slice(0, 10))];
  for (const value of values) levels.push(memory * levels.at(-1) + (1 - memory) * value);
  return levels;
}

/** The parts of a day's variance and volume that fall in each half hour since the roll. */
function rhythmOf(intraday, calendar) {
  const slots = Array.from({ length: HALF_HOURS }, () => []);
  for (const candle of intraday) slots[Math.floor(slotOf(candle.at, calendar))].push(candle);
  const typical = (measure) =>
    slots.map((candles) => {
      // Without the largest, which one headline would otherwise decide.
      const values = candles.map(measure).sort((a, b) => a - b);
      return values.length > 1 ? mean(values.slice(0, -1)) : sumOf(values);
    });
  return {
    variance: typical(({ high, low }) => Math.log(high / low)).map((range) => range ** 2),
    volume: typical(({ volume }) => volume),
  };
}

const slotOf = (at, calendar) =>
  Math.max(0, 1 - (calendar.dayEnd(at) - new Date(at)) / DAY) * HALF_HOURS;

function partLeft(slots, slot) {
  const left = sumOf(slots.map((part, index) => part * Math.min(1, Math.max(0, index + 1 - slot))));
  return sumOf(slots) > 0 ? left / sumOf(slots) : 1 - slot / HALF_HOURS;
}

/**
 * What the replays need, from closed `daily` candles and the past week's `intraday` ones, both oldest
 * first. Null when there is too little history to say anything.
 */
export function studyCandles({ daily, intraday, calendar }) {
  const days = daily
    .slice(1)
    .map(({ open, high, low, close, volume }, index) => ({
      gap: Math.log(open / daily[index].close),
      high: Math.log(high / open),
      low: Math.log(low / open),
      close: Math.log(close / open),
      volume: Math.log(volume),
    }))
    .filter((day) => day.high > day.low && Number.isFinite(day.volume));
  if (days.length < FEWEST_DAYS) return null;

  const swings = days.map(({ gap, high, low }) => Math.log(Math.abs(gap) + high - low));
  const volumes = days.map((day) => day.volume);
  return {
    days,
    swings: levelsBefore(swings, SWING),
    volumes: levelsBefore(volumes, VOLUME),
    rhythm: rhythmOf(intraday, calendar),
  };
}

/** What is left of today, and how busy a day it looks like being. */
function todayOf({ rhythm, volumes }, { quote, calendar, now }) {
  const slot = slotOf(now, calendar);
  const hasOpened = quote.volume > 0;
  const volumeLeft = partLeft(rhythm.volume, slot);
  const done = hasOpened ? 1 - volumeLeft : 0;
  const surprise = done > 0 ? Math.log(quote.volume / done) - volumes.at(-1) : 0;
  return {
    hasOpened,
    volumeLeft,
    reach: Math.sqrt(partLeft(rhythm.variance, slot)),
    volumeLevel: volumes.at(-1) + (surprise * done) / (done + TELLING_PART),
  };
}

/** Whether one replayed day meets the trigger. `peak` is the highest price before it. */
function dayMeets(trigger, { open, high, low, close, volumeBefore, volume }, peak) {
  if (trigger.trail != null) {
    const kept = 1 - trigger.trail / BASIS_POINTS;
    // A day that falls is taken to see its high first, and one that rises its low.
    return low <= peak * kept || (close < open ? low : close) <= high * kept;
  }
  const priceHolds = (reach) =>
    close + (low - close) * reach <= (trigger.atMost ?? -1) ||
    close + (high - close) * reach >= (trigger.atLeast ?? Infinity);
  const volumeHolds = volume >= (trigger.volume ?? Infinity);
  if (!trigger.needsBoth) return volumeHolds || priceHolds(1);
  // Only the prices after the volume is reached count, and those lie nearer the close.
  const after = (volume - trigger.volume) / Math.max(1, volume - volumeBefore);
  return volumeHolds && priceHolds(Math.sqrt(Math.min(1, after)));
}

/** The day, from 0 for today, on which the replay that starts at `start` triggers; else Infinity. */
function dayTriggered(trigger, { days, swings, volumes }, today, setting, start, length) {
  const { quote, highWater = quote.last } = setting;
  // Every other replay runs upside down, so that last year's trend is not taken for a forecast.
  const direction = start % 2 ? -1 : 1;
  let wilder = SWING.trust * (swings.at(-1) - swings[start]);
  let busier = VOLUME.trust * (today.volumeLevel - volumes[start]);
  let [price, peak] = [quote.last, highWater];

  for (let ahead = 0; ahead < length; ahead += 1) {
    const past = days[(start + ahead) % days.length];
    const isUnderWay = ahead === 0 && today.hasOpened;
    const scale = direction * Math.exp(wilder) * (isUnderWay ? today.reach : 1);
    const open = isUnderWay ? price : price * Math.exp(scale * past.gap);
    const ends = [open * Math.exp(scale * past.high), open * Math.exp(scale * past.low)];
    const volumeBefore = isUnderWay ? quote.volume : 0;
    const day = {
      open,
      high: Math.max(...ends),
      low: Math.min(...ends),
      close: open * Math.exp(scale * past.close),
      volumeBefore,
      volume: volumeBefore + Math.exp(past.volume + busier) * (isUnderWay ? today.volumeLeft : 1),
    };
    if (dayMeets(trigger, day, peak)) return ahead;
    [price, peak] = [day.close, Math.max(peak, day.high)];
    wilder *= SWING.fade;
    busier *= VOLUME.fade;
  }
  return Infinity;
}

/**
 * The chance, from 0 to 1, that `order` has triggered by the end of each of the next `length` trading
 * days, today first. `setting` is { quote, calendar, now, highWater? }.
 */
export function chancesOf(order, study, setting, length) {
  if (isMetBy(order, setting.quote, setting.highWater)) return Array(length).fill(1);
  const [trigger, today] = [triggerOf(order), todayOf(study, setting)];
  const triggered = study.days.map((_, start) =>
    dayTriggered(trigger, study, today, setting, start, length),
  );
  return Array.from(
    { length },
    (_, ahead) => triggered.filter((day) => day <= ahead).length / triggered.length,
  );
}
