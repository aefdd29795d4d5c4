// A step of the scripted market travels over the bus, since the engine may be another process.
// The answer follows every fact that the step caused, so the asker's memory is current by then.

import { DAY } from '../../../rules/calendar.js';
import { Refusal } from '../../../rules/refusal.js';
import { newId } from '../../models/ids.js';

const DEFAULT_STEP_MS = 1000;
const LONGEST_STEP_DAYS = 800;
const ANSWER_WITHIN_MS = 120_000;

export function targetOf(at, now) {
  if (at == null) return new Date(+now + DEFAULT_STEP_MS);
  if (at < now) throw new Refusal('clockMovesBack', { field: 'at' });
  if (at - now > LONGEST_STEP_DAYS * DAY) {
    throw new Refusal('stepTooFar', { field: 'at', params: { days: LONGEST_STEP_DAYS } });
  }
  return at;
}

/** The engine's side: takes steps one at a time. Returns a function that stops it. */
export function answerSteps({ bus, market }, term, fail) {
  let queue = Promise.resolve();

  async function take({ id, move }) {
    try {
      const at = targetOf(move.at, market.now());
      await term.step({ at, publish: move.publish ?? true, quotes: move.quotes ?? [] });
      await bus.publish('stepTaken', { id, at });
    } catch (error) {
      const refused = error instanceof Refusal;
      if (!refused) fail(error);
      const refusal = refused ? { ...error } : { code: 'engineSilent', status: 503 };
      await bus.publish('stepTaken', { id, refusal });
    }
  }

  const stopListening = bus.on('stepAsked', (step) => {
    queue = queue.then(() => take(step)).catch(fail);
  });
  return () => {
    stopListening();
    return queue;
  };
}

/** The API's side. */
export async function requestStep({ bus }, move) {
  const id = newId();
  let stopListening;
  let timer;
  const answered = new Promise((resolve) => {
    stopListening = bus.on('stepTaken', (answer) => answer.id === id && resolve(answer));
    const refusal = { code: 'engineSilent', status: 503 };
    timer = setTimeout(resolve, ANSWER_WITHIN_MS, { refusal });
  });
  try {
    await bus.publish('stepAsked', { id, move });
    const { at, refusal } = await answered;
    if (refusal) throw new Refusal(refusal.code, refusal);
    return { at };
  } finally {
    stopListening();
    clearTimeout(timer);
  }
}
