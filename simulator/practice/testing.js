// Plays rooms with no screen, for the tests and the benchmark.

import { resultOf } from './result.js';

/** Gives every task the lesson's own answer. */
export const asTaught = (step, now) => step.answer?.(now);

/** Plays to the end. `choose(step, now)` gives a request to send, or nothing to go on. */
export function playOut(room, choose = () => null) {
  while (room.step) {
    const request = !room.step.speed && choose(room.step, room.stage.situation());
    if (request) room.request(request);
    if (request || room.step.speed) room.tick();
    else room.goOn();
  }
  return resultOf(room);
}
