// Does each keyed request once. A receipt is stored before the work starts, and gets its answer after.
// If the process dies between the two, a repeat is told that the outcome is unknown and is not done.

import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { Refusal } from '../../rules/refusal.js';
import { idempotencyKeyOf } from '../../rules/requests/orders.js';

const ABANDONED_AFTER_MS = 30_000;
const LOOK_AGAIN_MS = 100;

const neverArrived = () => new Refusal('neverArrived', { status: 404 });

const receiptIdOf = ({ user, method, path }, key) =>
  `${user.id}:${createHash('sha256').update(`${method} ${path} ${key}`).digest('base64url')}`;

const isUnderWay = ({ state, startedAt }) =>
  state === 'working' && Math.abs(Date.now() - startedAt) < ABANDONED_AFTER_MS;

/**
 * Returns `once(route, request, work)`. A route that is `repeatable` stores the key in its own
 * transaction, so it can simply run again. One that is `secret` has no receipts.
 */
export function createIdempotency(receipts, log) {
  const report = (err) => log.warn({ err }, 'A receipt was not stored');

  async function workAndRecord(id, work, { isFirst, repeatable }) {
    const record = (fields) => receipts.save(id, { ...fields, startedAt: new Date() });
    try {
      const answer = await work();
      const text = Buffer.isBuffer(answer) ? answer.toString() : JSON.stringify(answer);
      const recording = record({ state: 'done', answer: text }).catch(report);
      // Its repeat does not read the receipt, so its caller need not wait for one.
      if (!repeatable) await recording;
      return answer;
    } catch (error) {
      // A refusal has changed nothing, so its key may be used again.
      const undo = () =>
        error instanceof Refusal ? receipts.remove(id) : record({ state: 'broken' });
      if (isFirst) await undo().catch(report);
      throw error;
    }
  }

  return async function once(route, request, work) {
    const key = idempotencyKeyOf(request.headers);
    // A check withdraws a request that has not arrived, so that it cannot still arrive afterwards.
    const isCheck = 'idempotency-check' in request.headers;
    if (!key || !request.user || route.secret) {
      if (isCheck) throw neverArrived();
      return work();
    }

    const { repeatable } = route;
    const id = receiptIdOf(request, key);
    for (;;) {
      const fresh = { state: isCheck ? 'withdrawn' : 'working', startedAt: new Date() };
      const isFirst = await receipts.add(id, fresh);
      const receipt = isFirst ? fresh : await receipts.read(id);
      if (!receipt) continue;
      if (receipt.state === 'withdrawn') throw neverArrived();
      if (!isCheck && (isFirst || repeatable))
        return workAndRecord(id, work, { isFirst, repeatable });
      if (receipt.state === 'done') return Buffer.from(receipt.answer);
      if (!isUnderWay(receipt)) throw new Refusal('outcomeUnknown', { status: 409 });
      await sleep(LOOK_AGAIN_MS);
    }
  };
}
