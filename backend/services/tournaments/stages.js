// upcoming → (opening) → active → (closing) → finished → (paying) → done
//
// All of it happens before a tick, so no price moves and no order fills meanwhile. Each stage is
// stored before its work, and the work can be repeated, so a crash resumes with the same result.

import { Entry } from '../../models/Entry.js';
import { Tournament } from '../../models/Tournament.js';
import { changeInBatches } from '../ledger/batches.js';
import { payPrizes } from './prizes.js';
import { rankTournament } from './standings.js';
import { endTally, startTally } from './tallies.js';

const STAGE_DONE = { $unset: { stage: 1 } };

const update = (engine, filter, change) =>
  engine.transaction((session) => Tournament.collection.updateMany(filter, change, { session }));

async function forEachEntrant(engine, { _id: tournamentId }, change) {
  const entries = await Entry.collection
    .find({ tournamentId }, { projection: { profileId: 1 } })
    .toArray();
  await changeInBatches(
    engine.ledger,
    entries.map((entry) => entry.profileId).filter(Boolean),
    (id) => id,
    (unit, ids) => ids.forEach((id) => change(unit, id, tournamentId)),
  );
}

/** Does `work` for each tournament in this stage, and applies the change that it returns. */
async function runStage(engine, stage, work) {
  const found = await Tournament.collection.find({ stage }, { sort: { endAt: 1 } }).toArray();
  for (const tournament of found) {
    await update(engine, { _id: tournament._id }, await work(engine, tournament));
  }
}

async function open(engine, tournament) {
  const prices = engine.market.prices();
  await forEachEntrant(engine, tournament, (...entrant) => startTally(...entrant, { prices }));
  return STAGE_DONE;
}

async function close(engine, tournament) {
  await rankTournament(engine, tournament);
  return {
    $set: { status: 'finished', stage: 'paying', prizes: engine.ledger.pointRules().ranks },
  };
}

async function pay(engine, tournament) {
  await payPrizes(engine, tournament);
  await forEachEntrant(engine, tournament, endTally);
  return STAGE_DONE;
}

/** Starts and finishes what is due by `at`. After downtime, one tournament may do both. */
export async function runDueStages(engine, at) {
  await engine.settled();
  const due = { $lte: at };
  await update(
    engine,
    { status: 'upcoming', startAt: due },
    { $set: { status: 'active', stage: 'opening' } },
  );
  await runStage(engine, 'opening', open);
  await update(engine, { status: 'active', endAt: due }, { $set: { stage: 'closing' } });
  await runStage(engine, 'closing', close);
  await runStage(engine, 'paying', pay);
}

/** When the next tournament starts or ends, in milliseconds. */
export async function nextStageAt() {
  const soonest = async (status, field) =>
    (await Tournament.collection.findOne({ status }, { sort: { [field]: 1 } }))?.[field] ??
    Infinity;
  return Math.min(await soonest('upcoming', 'startAt'), await soonest('active', 'endAt'));
}
