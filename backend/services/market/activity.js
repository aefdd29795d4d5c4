import { BANGKOK_OFFSET, DAY, HOUR, MINUTE } from '../../../rules/calendar.js';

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
const AN_EXCHANGE_DAY = Date.parse('2027-01-11T00:00:00+07:00');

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

/** Gives the part of a day's trading that falls in the `step` milliseconds from `at`. */
export function dayPartFor(calendar) {
  const minutes = [...openTimes(calendar, AN_EXCHANGE_DAY, AN_EXCHANGE_DAY + DAY, MINUTE)];
  const wholeDay = minutes.reduce((total, at) => total + weightAt(at) * MINUTE, 0);
  return (at, step) => (weightAt(at) * step) / wholeDay;
}
