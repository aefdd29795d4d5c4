// An owner's changes go through the ledger, so that they take turns with the strategy's runs.

import { Refusal } from '../../../rules/refusal.js';
import { endStrategy, openStrategy, reviseStrategy } from '../../../rules/strategies/lifecycle.js';
import { newId } from '../../models/ids.js';
import { Strategy } from '../../models/Strategy.js';
import { stillThere } from '../ledger/portfolios.js';

function changeStrategies(ctx, ownerId, work) {
  return ctx.ledger.change(ownerId, (desk) => {
    stillThere(desk.portfolio(ownerId));
    // Writing the portfolio makes a suspension or a save in another process wait its turn too.
    desk.touch(ownerId);
    desk.storage.publish('strategyChanged', { ids: [ownerId] });
    return work(desk);
  });
}

/** Finds the owner's strategy, and puts their unfilled orders on the desk. */
async function loadStrategy(desk, ownerId, id) {
  const strategy = await Strategy.collection.findOne(
    { _id: id, ownerId },
    { session: desk.storage.session },
  );
  if (!strategy) throw new Refusal('strategyNotFound', { status: 404 });
  await desk.storage.loadUnfilled(ownerId);
  return strategy;
}

async function blankStrategy({ storage: { session }, now }, ownerId) {
  const owned = await Strategy.collection.countDocuments({ ownerId }, { session });
  return openStrategy({ id: newId(), ownerId, owned, now });
}

export async function saveStrategy(ctx, ownerId, { id, ...request }) {
  const saved = await changeStrategies(ctx, ownerId, async (desk) => {
    const before = await (id ? loadStrategy(desk, ownerId, id) : blankStrategy(desk, ownerId));
    const strategy = reviseStrategy(desk, before, request);
    await Strategy.collection.replaceOne({ _id: strategy._id }, strategy, {
      session: desk.storage.session,
      upsert: true,
    });
    return strategy;
  });
  if (saved.enabled && saved.kind === 'ai') await ctx.models.prepare(saved.modelVersion);
  return saved;
}

export const deleteStrategy = (ctx, ownerId, id) =>
  changeStrategies(ctx, ownerId, async (desk) => {
    endStrategy(desk, await loadStrategy(desk, ownerId, id));
    await Strategy.collection.deleteOne({ _id: id }, { session: desk.storage.session });
  });

export const disableStrategiesOf = ({ storage: { session } }, ownerId) =>
  Strategy.collection.updateMany(
    { ownerId },
    { $set: { enabled: false }, $inc: { revision: 1 } },
    { session },
  );

export const removeStrategiesOf = ({ storage: { session } }, ownerId) =>
  Strategy.collection.deleteMany({ ownerId }, { session });
