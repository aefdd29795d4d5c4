// The random walk. Each share has a hidden value, which is a fair game but for the drift that
// follows news and a weak pull to its list price; its quote follows that value along the tick table.
// These functions change the market in place, and draw on nothing but their arguments.
import { BOARD_LOT, roundDownToLots } from '../fees.js';
import { sumOf } from '../lists.js';
import { priceBand, stepPrice, tickSizeAt } from '../tickTable.js';
import * as model from './parameters.js';
import { wander } from './random.js';

const { PROFILES, SECTORS } = model;

const tickAtOrBelow = (price) => stepPrice(Math.floor(price) + 1, -1);
const tickAtOrAbove = (price) => stepPrice(Math.ceil(price) - 1, 1);
export const nearestTick = (price) => tickAtOrBelow(price + tickSizeAt(price) / 2);

/** `drifts` are `{perDay, days}`, and `hype` is what good rumours have added to the log price. */
export const NO_NEWS = { drifts: [], hype: 0 };

/** The hidden state of a new market, with every slow process already at its usual spread. */
export function drawHidden(random) {
  const settled = ({ spread }) => spread * random.normal();
  return {
    stress: settled(model.MARKET_STRESS),
    shares: PROFILES.map(({ listPrice }) => {
      const pressure = settled(model.PRESSURE);
      return {
        value: listPrice,
        stress: settled(model.OWN_STRESS),
        interest: settled(model.INTEREST),
        pressure,
        pressureGoal: pressure,
        sigma: 0,
        drift: 0,
        ...NO_NEWS,
        locked: false,
      };
    }),
  };
}

/** One shock a share, of variance one, made of the market's, its sector's and its own. */
function drawShocks(draw) {
  const market = draw();
  const sectors = SECTORS.map(() => draw());
  return PROFILES.map(
    ({ loadings, sector }) =>
      loadings.market * market + loadings.sector * sectors[sector] + loadings.own * draw(),
  );
}

const USUAL_CLIMATE = { driftPct: 0, volatility: 1, quiet: false };

/** The climate that one share trades in: its own settings over the market's. */
export const climateOf = (climate, symbol) =>
  climate ? { ...USUAL_CLIMATE, ...climate, ...climate.shares?.[symbol] } : USUAL_CLIMATE;

/** Gives the variance of the move. */
function moveValue(share, shock, dayPart, { driftPct, volatility }) {
  const variance = (share.sigma * volatility) ** 2 * model.WALK_VARIANCE * dayPart;
  const drift = (share.drift + driftPct / 100) * dayPart;
  share.value *= Math.exp(drift + Math.sqrt(variance) * shock - variance / 2);
  return variance;
}

// A share that reaches its floor or ceiling stays there for the day, and the excess is dropped.
// Were it only clamped, it could move one way alone, and buying the floor would be a sure win.
function lockAtLimit(quote, share) {
  const { floor, ceiling } = priceBand(quote.prevClose);
  const nearness = 2 * tickSizeAt(ceiling);
  if (share.value > floor + nearness && share.value < ceiling - nearness) return;
  const lowest = tickAtOrAbove(floor);
  const highest = tickAtOrBelow(ceiling);
  if (share.value > lowest && share.value < highest) return;
  share.value = share.value <= lowest ? lowest : highest;
  share.locked = true;
  quote.last = share.value;
  quote.bid = share.value === lowest ? stepPrice(lowest, -1) : highest;
}

// The bid moves only once the value has travelled a whole tick. Plain rounding would flicker
// between two prices, and on a 3-baht share that flicker is worth more than the fee.
function followValue(quote, { value }, bounces) {
  const atOffer = quote.last > quote.bid;
  if (value >= stepPrice(quote.bid, 1)) quote.bid = tickAtOrBelow(value);
  else if (value <= stepPrice(quote.bid, -1)) quote.bid = tickAtOrAbove(value);
  const offer = stepPrice(quote.bid, 1);
  const narrow = offer - quote.bid < quote.bid * model.WIDEST_BOUNCE;
  quote.last = narrow && atOffer !== bounces ? offer : quote.bid;
}

const rangeOf = ({ high, low, prevClose }) =>
  (Math.max(high, prevClose) - Math.min(low, prevClose)) / prevClose;

/** Takes a price into the day's range. Gives the volume that a new high or low brings, in days. */
function reach(quote, profile, high, low = high) {
  if (high <= quote.high && low >= quote.low) return 0;
  const before = rangeOf(quote);
  quote.high = Math.max(quote.high, high);
  quote.low = Math.min(quote.low, low);
  return (model.VOLUME.perSigma * (rangeOf(quote) - before)) / profile.sigma;
}

function addVolume(quote, share, profile, typicalDays, random) {
  const lots = (profile.volume * Math.exp(share.interest) * typicalDays) / BOARD_LOT;
  quote.volume += Math.floor(lots + random.uniform()) * BOARD_LOT;
}

function quoteAtValue(quote, share) {
  quote.last = quote.bid = nearestTick(share.value);
  lockAtLimit(quote, share);
}

/** Today's drift, which uses up a day of what past news left behind. */
function takeDrift(share, profile) {
  const pull = -model.ANCHOR_PULL * Math.log(share.value / profile.listPrice);
  const lean = pull + sumOf(share.drifts, ({ perDay }) => perDay);
  const fading = share.hype * (1 - model.HYPE_PERSISTENCE);
  share.hype -= fading;
  share.drifts = share.drifts
    .filter(({ days }) => days > 1)
    .map(({ perDay, days }) => ({ perDay, days: days - 1 }));
  return model.within(lean, -model.LARGEST_DRIFT, model.LARGEST_DRIFT) - fading;
}

/** Draws the day's volatility and interest, and moves every value by its overnight gap. */
export function passNight({ quotes, hidden }, { random, calendar, climate }) {
  hidden.stress = wander(hidden.stress, model.MARKET_STRESS, random);
  // Keeps the average variance at the share's own, however far stress spreads.
  const calm = model.MARKET_STRESS.spread ** 2 + model.OWN_STRESS.spread ** 2;
  const usualReturn =
    model.DAILY_RETURN + model.DIVIDEND_RETURN / model.TRADING_DAYS_A_YEAR[calendar.hours];
  drawShocks(random.fatTailed).forEach((shock, index) => {
    const [share, profile] = [hidden.shares[index], PROFILES[index]];
    share.stress = wander(share.stress, model.OWN_STRESS, random);
    share.interest = wander(share.interest, model.INTEREST, random);
    share.sigma = profile.sigma * Math.exp(hidden.stress + share.stress - calm);
    share.drift = usualReturn + takeDrift(share, profile);
    share.locked = false;
    moveValue(share, shock, model.GAP_VARIANCE, climateOf(climate, quotes[index].symbol));
  });
}

/** Opens every share at its value. */
export function openDay({ quotes, hidden }, { random }) {
  quotes.forEach((quote, index) => {
    const [share, profile] = [hidden.shares[index], PROFILES[index]];
    quoteAtValue(quote, share);
    addVolume(quote, share, profile, reach(quote, profile, quote.last), random);
    quote.open = quote.high = quote.low = quote.last;
  });
}

/**
 * Moves a share at once by `change`, a fraction. Before the opening that is part of its gap.
 * `volume` is in typical days, on top of what a breakout brings unless the move is `thin`.
 */
export function jump({ quotes, hidden }, index, { change, volume = 0, thin }, { random, night }) {
  const [quote, share, profile] = [quotes[index], hidden.shares[index], PROFILES[index]];
  if (share.locked) return;
  share.value *= 1 + change;
  if (!night) quoteAtValue(quote, share);
  const breakout = reach(quote, profile, quote.last);
  addVolume(quote, share, profile, thin ? volume : volume + breakout, random);
}

/** The highest and lowest prices of a path between two values: the extremes of a Brownian bridge. */
function drawSwing(quote, from, to, variance, random) {
  const move = Math.log(to / from);
  const extreme = (side) =>
    from * Math.exp((move + side * Math.sqrt(move ** 2 + 2 * variance * random.exponential())) / 2);
  const { floor, ceiling } = priceBand(quote.prevClose);
  return [
    Math.max(quote.last, tickAtOrBelow(Math.min(extreme(1), ceiling))),
    Math.min(quote.last, tickAtOrAbove(Math.max(extreme(-1), floor))),
  ];
}

/**
 * Trades `dayPart` of a day. Volume comes steadily, and in bursts when the price breaks out of the
 * day's range. A step that stands for many `unseenTicks` also gets the high and low among them.
 */
export function trade({ quotes, hidden }, { dayPart, random, climate, unseenTicks }) {
  drawShocks(random.normal).forEach((shock, index) => {
    const quote = quotes[index];
    const share = hidden.shares[index];
    const profile = PROFILES[index];
    let volume = model.VOLUME.steady * dayPart * (unseenTicks ? 1 : random.exponential());
    if (!share.locked) {
      const from = share.value;
      const part = dayPart * (1 - model.GAP_VARIANCE);
      const variance = moveValue(share, shock, part, climateOf(climate, quote.symbol));
      followValue(quote, share, random.uniform() < model.BOUNCE_CHANCE);
      lockAtLimit(quote, share);
      volume += unseenTicks
        ? reach(quote, profile, ...drawSwing(quote, from, share.value, variance, random))
        : reach(quote, profile, quote.last);
    }
    addVolume(quote, share, profile, volume, random);
  });
}

/**
 * Moves the order book on by a second. Pressure chases a wandering goal, so a share changes sides
 * seldom. It has no bearing on the price: leaning on it earns nothing.
 */
export function moveBook({ quotes, hidden }, random) {
  hidden.shares.forEach((share, index) => {
    const quote = quotes[index];
    share.pressureGoal = wander(share.pressureGoal, model.PRESSURE, random);
    share.pressure += (share.pressureGoal - share.pressure) * model.PRESSURE_CATCH_UP;
    const size = PROFILES[index].volume * model.BOOK_SIZE * Math.exp(share.interest);
    const limitSide = share.locked ? Math.sign(quote.last - quote.prevClose) : 0;
    quote.bidVol = limitSide < 0 ? 0 : roundDownToLots(size * Math.exp(share.pressure));
    quote.offerVol = limitSide > 0 ? 0 : roundDownToLots(size * Math.exp(-share.pressure));
  });
}
