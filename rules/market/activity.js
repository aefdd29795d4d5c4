import { BANGKOK_OFFSET, DAY, HOUR, MINUTE } from '../calendar.js';
import { sumOf } from '../lists.js';

// How busy the market is, by Bangkok hour: [from, to, weight]. The first match wins.
const RHYTHM = [
  [10, 10.5, 2.4],
  [16, 16.5, 2],
  [10.5, 12.5, 1.2],
  [14, 16, 1.1],
  [19, 22, 1.6],
  [0, 7, 0.4],
  [0, 24, 0.8],
];
const RHYTHM_GRAIN = 30 * MINUTE;
const A_DAY_END = Date.parse('2027-01-12T16:30:00+07:00');
const STAGES = 4;

function weightAt(at) {
  const hour = ((+at + BANGKOK_OFFSET) % DAY) / HOUR;
  return RHYTHM.find(([from, to]) => hour >= from && hour < to)[2];
}

/** The open times from `from` up to `to`, `step` milliseconds apart. */
export function* openTimes(calendar, from, to, step) {
  for (let time = +from; time < +to; time += step) {
    const at = new Date(time);
    if (calendar.isOpen(at)) yield at;
  }
}

const minutesOfDay = (calendar) => [...openTimes(calendar, A_DAY_END - DAY, A_DAY_END, MINUTE)];

/** Gives the part of a day's trading that falls in the `step` milliseconds from `at`. */
export function dayPartFor(calendar) {
  const wholeDay = sumOf(minutesOfDay(calendar), (at) => weightAt(at) * MINUTE);
  return (at, step) => {
    let weight = 0;
    for (let done = 0; done < step; done += RHYTHM_GRAIN) {
      weight += weightAt(+at + done) * Math.min(RHYTHM_GRAIN, step - done);
    }
    return weight / wholeDay;
  };
}

/** A day in a few stages: each one's part of the trading, and when its last minute begins. */
export function stagesOfDay(calendar) {
  const minutes = minutesOfDay(calendar);
  const length = minutes.length / STAGES;
  return Array.from({ length: STAGES }, (_, stage) => {
    const own = minutes.slice(stage * length, (stage + 1) * length);
    const dayPart = sumOf(own, weightAt) / sumOf(minutes, weightAt);
    return { beforeEnd: A_DAY_END - own[length - 1], dayPart };
  });
}
