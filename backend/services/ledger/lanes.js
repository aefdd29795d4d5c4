// A lane runs one transaction at a time. Each portfolio belongs to one lane, so that transactions
// in this process never fight over a portfolio while the lanes still work in parallel.

import { setTimeout as sleep } from 'node:timers/promises';
import { Heap } from 'heap-js';
import mongoose from 'mongoose';
import { endAbandonedTransactions, wasAborted } from '../../database/locks.js';
import { isDatabaseAway } from '../../database/connection.js';
import { Fence } from '../../models/Fence.js';

export const PORTFOLIO_LANES = [0, 1, 2, 3];
export const LANE_NAMES = [...PORTFOLIO_LANES.map(String), 'tick', 'jobs'];

// Urgent work overtakes whatever has waited for less than this, so nothing starves.
const HEAD_START_MS = 2000;
const LONGEST_PAUSE_MS = 256;

/** By the id's last two digits, which are random. */
export const laneOf = (id) => Math.abs(parseInt(id.slice(-2), 16) || 0) % PORTFOLIO_LANES.length;

/** Splits items into one list for each lane that has any. */
export function byLane(items, idOf = (id) => id) {
  const lists = PORTFOLIO_LANES.map(() => []);
  for (const item of items) lists[laneOf(idOf(item))].push(item);
  return lists.filter((list) => list.length > 0);
}

/** Another engine has taken the lease. */
export class Deposed extends Error {}

/** The transaction met another's lock, or took too long. */
export class Aborted extends Error {}

/** True of a failure that says nothing about the work that met it. */
export const isOutage = (error) => error instanceof Deposed || isDatabaseAway(error);

// Writing the fence, not reading it, makes a takeover and this transaction exclude each other.
async function passFence(name, term, session) {
  const { matchedCount } = await Fence.collection.updateOne(
    { _id: name, term },
    { $inc: { commits: 1 } },
    { session },
  );
  if (matchedCount === 0) throw new Deposed(`Term ${term} is over`);
}

function createLane(name, bus) {
  const session = mongoose.connection.getClient().startSession();
  const waiting = new Heap((a, b) => a.place - b.place);
  let tail = Promise.resolve();

  const transact = (term, work) =>
    bus.transactionOn(session, async (_session, publish) => {
      try {
        if (term) await passFence(name, term, session);
        return await work(session, publish);
      } catch (cause) {
        // The driver would retry on the spot, and keep the whole lane waiting for the lock.
        throw wasAborted(cause) ? new Aborted(cause.message, { cause }) : cause;
      }
    });

  return {
    session,
    takeTurn: ({ term, urgent }, work) =>
      new Promise((resolve, reject) => {
        const place = performance.now() - (urgent ? HEAD_START_MS : 0);
        waiting.push({ place, run: () => transact(term, work).then(resolve, reject) });
        tail = tail.then(() => waiting.pop().run());
      }),
    close: () => tail.then(() => session.endSession()),
  };
}

export function createLanes({ bus }) {
  const lanes = new Map(LANE_NAMES.map((name) => [name, createLane(name, bus)]));

  return {
    /**
     * Queues `work(session, publish)`. With a `term`, it commits only while that term lasts. It
     * waits for a lock outside the lane, or else, if `impatient`, throws Aborted.
     */
    async run(name, { impatient, ...turn }, work) {
      for (let pause = 2; ; pause = Math.min(2 * pause, LONGEST_PAUSE_MS)) {
        try {
          return await lanes.get(String(name)).takeTurn(turn, work);
        } catch (error) {
          if (impatient || !(error instanceof Aborted)) throw error;
        }
        if (pause === LONGEST_PAUSE_MS) await endAbandonedTransactions();
        await sleep(pause);
      }
    },

    sessionIds: () => [...lanes.values()].map(({ session }) => session.id),
    close: () => Promise.all([...lanes.values()].map((lane) => lane.close())),
  };
}
