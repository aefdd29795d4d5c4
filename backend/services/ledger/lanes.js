// A lane runs one transaction at a time. Each portfolio belongs to one lane, so that transactions
// in this process never fight over a portfolio while the lanes still work in parallel.

import mongoose from 'mongoose';
import { Fence } from '../../models/Fence.js';

export const PORTFOLIO_LANES = [0, 1, 2, 3];
export const LANE_NAMES = [...PORTFOLIO_LANES.map(String), 'tick', 'jobs'];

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

// Writing the fence, not reading it, makes a takeover and this transaction exclude each other.
async function passFence(name, term, session) {
  const { matchedCount } = await Fence.collection.updateOne(
    { _id: name, term },
    { $inc: { commits: 1 } },
    { session },
  );
  if (matchedCount === 0) throw new Deposed(`Term ${term} is over`);
}

export function createLanes({ bus }) {
  const client = mongoose.connection.getClient();
  const lanes = new Map(
    LANE_NAMES.map((name) => [name, { session: client.startSession(), tail: Promise.resolve() }]),
  );

  return {
    /** Queues `work(session, publish)`. With a `term`, it commits only while that term lasts. */
    run(name, term, work) {
      const lane = lanes.get(String(name));
      const result = lane.tail.then(() =>
        bus.transactionOn(lane.session, async (session, publish) => {
          if (term) await passFence(String(name), term, session);
          return work(session, publish);
        }),
      );
      // The caller gets the failure; the lane only needs to know that the turn is over.
      lane.tail = Promise.allSettled([result]);
      return result;
    },

    sessionIds: () => [...lanes.values()].map(({ session }) => session.id),

    close: () =>
      Promise.all(
        [...lanes.values()].map(({ tail, session }) => tail.then(() => session.endSession())),
      ),
  };
}
