// upcoming → (opening) → active → (closing) → finished → (paying) → done
//
// All of it happens before a tick, so no price moves and no order fills meanwhile. Each stage is
// stored before its work, and the work can be repeated, so a crash resumes with the same result.

import { prizesOf } from '../../../rules/tournaments/entries.js';
import { endTally, startTally } from '../../../rules/tournaments/tallies.js';
import { Entry } from '../../models/Entry.js';
import { Tournament } from '../../models/Tournament.js';
import { changeInBatches } from '../ledger/batches.js';
import { payPrizes } from './prizes.js';
import { rankTournament } from './standings.js';

const STAGE_DONE = { $unset: { stage: 1 } };

const update = (ctx, filter, change) =>
  ctx.engine.transaction((session) =>
    Tournament.collection.updateMany(filter, change, { session }),
  );

async function forEachEntrant(ctx, { _id: tournamentId }, change) {
  const entries = await Entry.collection
    .find({ tournamentId }, { projection: { profileId: 1 } })
    .toArray();
  await changeInBatches(
    ctx.ledger,
    entries.map((entry) => entry.profileId).filter(Boolean),
    (id) => id,
    (desk, ids) => ids.forEach((id) => change(desk, id, tournamentId)),
  );
}

/** Does `work` for each tournament in this stage, and applies the change that it returns. */
async function runStage(ctx, stage, work) {
  const found = await Tournament.collection.find({ stage }, { sort: { endAt: 1 } }).toArray();
  for (const tournament of found) {
    await update(ctx, { _id: tournament._id }, await work(ctx, tournament));
  }
}

async function open(ctx, tournament) {
  const prices = ctx.market.prices();
  await forEachEntrant(ctx, tournament, (...entrant) => startTally(...entrant, { prices }));
  return STAGE_DONE;
}

async function close(ctx, tournament) {
  await rankTournament(ctx, tournament);
  return {
    $set: {
      status: 'finished',
      stage: 'paying',
      prizes: prizesOf(tournament, ctx.ledger.pointRules()),
    },
  };
}

async function pay(ctx, tournament) {
  await payPrizes(ctx, tournament);
  await forEachEntrant(ctx, tournament, endTally);
  return STAGE_DONE;
}

/** Starts and finishes what is due by `at`. After downtime, one tournament may do both. */
export async function runDueStages(ctx, at) {
  await ctx.engine.settled();
  const due = { $lte: at };
  await update(
    ctx,
    { status: 'upcoming', startAt: due },
    { $set: { status: 'active', stage: 'opening' } },
  );
  await runStage(ctx, 'opening', open);
  await update(ctx, { status: 'active', endAt: due }, { $set: { stage: 'closing' } });
  await runStage(ctx, 'closing', close);
  await runStage(ctx, 'paying', pay);
}

/** When the next tournament starts or ends, in milliseconds. */
export async function nextStageAt() {
  const soonest = async (status, field) =>
    (await Tournament.collection.findOne({ status }, { sort: { [field]: 1 } }))?.[field] ??
    Infinity;
  return Math.min(await soonest('upcoming', 'startAt'), await soonest('active', 'endAt'));
}
