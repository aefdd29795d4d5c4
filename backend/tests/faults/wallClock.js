// Shifts what `Date` reads in this process alone. Timers and `performance.now` are left as they are,
// as when a machine's clock is set. A backend that is started with `node --import` of this file
// takes its shift, in milliseconds, from the file that WALL_CLOCK_SHIFT names.

import { readFileSync } from 'node:fs';

const RealDate = Date;
let shift = 0;
const now = () => RealDate.now() + shift;

globalThis.Date = new Proxy(RealDate, {
  construct: (target, args, kind) => Reflect.construct(target, args.length ? args : [now()], kind),
  get: (target, name) => (name === 'now' ? now : target[name]),
});

export const moveWallClock = (ms) => (shift += ms);

const file = process.env.WALL_CLOCK_SHIFT;
if (file) {
  const read = () => (shift = Number(readFileSync(file, 'utf8') || shift));
  read();
  setInterval(read, 100).unref();
}
