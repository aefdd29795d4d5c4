// Requests that change something. The answer to any of them can be lost after the server has taken
// it, so each carries a key under which the server does it once, and can say later whether it did.
//
// A request may say:
// - `harmless`: it can be lost or repeated, so it has no key and is not followed up
// - `check(ask)`: how to find out about one whose answer the server does not keep
// - `whenDone(data)`: an action that changes the session, however late the outcome is learned

import { nanoid } from '@reduxjs/toolkit';
import { sameData } from '../rules/changedFields';
import { ask, isUnanswered, serverAnswers } from '../services/client';
import i18n from '../services/i18n';
import { answerFound } from './connection';
import { toastShown } from './toast';

const REPEAT_AFTER_MS = [200, 500, 1000, 1000];
const REMEMBER_MS = 10 * 60_000;

const sleep = (ms) => new Promise((resolve) => setTimeout(resolve, ms));
const isOpen = (outcome) => isUnanswered(outcome) || outcome.error?.status === 429;
const isUnknown = ({ error }) => error?.code === 'outcomeUnknown';
const creates = ({ method }) => method === 'post' || method === 'put';
const sameTerms = (a, b) => sameData([a.data, a.params], [b.data, b.params]);

const failure = (status, code, more) => ({
  error: { status, code, message: i18n.t(`connection.${code}`), ...more },
});

function verdictOf(found) {
  if (isUnknown(found)) return found.error.message;
  return i18n.t(found.data ? 'connection.wentThrough' : 'connection.neverArrived');
}

const withHeader = (request, name, value) => ({
  ...request,
  headers: { ...request.headers, [name]: value },
});

/** Never does the request: an order sent long after it was meant would be a surprise too. */
function findOut({ request, token }) {
  if (request.check) return request.check((other) => ask(other, token));
  return ask(withHeader({ ...request, signal: undefined }, 'Idempotency-Check', '1'), token);
}

async function repeat(lost) {
  const outcome = await ask(lost.request, lost.token);
  if (outcome.data || isOpen(outcome) || !lost.request.check) return outcome;
  // It may be refused just because the first went through: "this username is taken".
  const found = await findOut(lost);
  return found.data || isOpen(found) ? found : outcome;
}

/** Repeats a request whose answer is lost, while the server can be reached. Null if it stays lost. */
async function sendPatiently(attempt, isRepeat) {
  let outcome = await (isRepeat ? repeat(attempt) : ask(attempt.request, attempt.token));
  if (!isRepeat && !isUnanswered(outcome)) return outcome;
  for (const wait of REPEAT_AFTER_MS) {
    if (!isUnanswered(outcome)) break;
    await sleep(wait);
    if (!(await serverAnswers())) break;
    outcome = await repeat(attempt);
  }
  return isOpen(outcome) && !attempt.request.harmless ? null : outcome;
}

export function createChanges() {
  // By method and address, the request whose outcome the user's screen never learned.
  const unanswered = new Map();

  async function learnOutcome(lost, dispatch) {
    lost.outcome ??= findOut(lost).then((found) => {
      if (isOpen(found)) lost.outcome = null;
      if (found.data && lost.request.whenDone) dispatch(lost.request.whenDone(found.data));
      return found;
    });
    return lost.outcome;
  }

  /** Why a new request must not follow the lost one, if there is a reason. It is given once. */
  async function objectionTo(slot, lost, dispatch) {
    const found = await learnOutcome(lost, dispatch);
    if (isOpen(found)) return failure(0, 'noAnswer');
    unanswered.delete(slot);
    if (Date.now() - lost.toldAt > REMEMBER_MS) return null;
    if (found.data) return failure(409, 'earlierWentThrough', { earlier: found.data });
    return isUnknown(found) ? found : null;
  }

  async function send(request, token, dispatch) {
    if (request.harmless) return sendPatiently({ request, token });

    const slot = `${request.method} ${request.url}`;
    const lost = unanswered.get(slot);
    const isRepeat = lost && !lost.outcome && sameTerms(lost.request, request);
    const objection = lost && !isRepeat && (await objectionTo(slot, lost, dispatch));
    if (objection) return objection;

    const key = isRepeat ? lost.key : nanoid();
    const attempt = { request: withHeader(request, 'Idempotency-Key', key), token, key };
    unanswered.delete(slot);
    const outcome = await sendPatiently(attempt, isRepeat);
    if (outcome) return outcome;
    unanswered.set(slot, attempt);
    return failure(0, 'noAnswer', { key });
  }

  /** Finds out what became of each lost request, and tells the user. */
  async function settle(dispatch) {
    for (const [slot, lost] of unanswered) {
      if (lost.toldAt) continue;
      const found = await learnOutcome(lost, dispatch);
      if (isOpen(found) || lost.toldAt || unanswered.get(slot) !== lost) continue;
      lost.toldAt = Date.now();
      // Its form may still be open, and sending that again would make a second one.
      if (!found.data || !creates(lost.request)) unanswered.delete(slot);
      const message = verdictOf(found);
      dispatch(answerFound({ key: lost.key, message }));
      dispatch(toastShown(message, found.data ? 'up' : 'down'));
    }
  }

  return {
    send,
    settle,
    areOpen: () => [...unanswered.values()].some(({ toldAt }) => !toldAt),
    forget: () => unanswered.clear(),
  };
}
