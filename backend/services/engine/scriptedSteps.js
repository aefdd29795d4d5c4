// A step of the scripted market travels over the bus, since the engine may be another process.
// The answer follows every fact that the step caused, so the asker's memory is current by then.

import { once } from 'node:events';
import { Refusal } from '../../../rules/refusal.js';
import { stepTarget } from '../../../rules/scriptedClock.js';
import { newId } from '../../models/ids.js';

const ANSWER_WITHIN_MS = 120_000;
const NO_ANSWER = { code: 'engineSilent', status: 503 };

/** The engine's side: takes steps one at a time, until its term is `over`. */
export async function answerSteps({ bus, market }, term, { over, fail }) {
  let queue = Promise.resolve();

  async function take({ id, move: { at: asked, publish, quotes, news, dividends } }) {
    try {
      const at = stepTarget(asked, market.now());
      const script = { quotes: quotes ?? [], news: news ?? [], dividends: dividends ?? [] };
      await term.step({ at, publish: publish ?? true, script });
      await bus.publish('stepTaken', { id, at });
    } catch (error) {
      const refused = error instanceof Refusal;
      if (!refused) fail(error);
      await bus.publish('stepTaken', { id, refusal: refused ? { ...error } : NO_ANSWER });
    }
  }

  const stopListening = bus.on('stepAsked', (step) => {
    queue = queue.then(() => take(step)).catch(fail);
  });
  if (!over.aborted) await once(over, 'abort');
  stopListening();
  await queue;
}

/** The API's side. */
export async function requestStep({ bus }, move) {
  const id = newId();
  let stopListening;
  let timer;
  const answered = new Promise((resolve) => {
    stopListening = bus.on('stepTaken', (answer) => answer.id === id && resolve(answer));
    timer = setTimeout(resolve, ANSWER_WITHIN_MS, { refusal: NO_ANSWER });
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
