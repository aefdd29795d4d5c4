import assert from 'node:assert/strict';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { up } from '../../migrations/002b-copying.js';
import { Alert } from '../../models/Alert.js';
import { Follow } from '../../models/Follow.js';
import { newId } from '../../models/ids.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Task } from '../../models/Task.js';
import { bodyOf, eventually } from '../support/index.js';
import { assertHas, useCopying } from './support.js';

const market = useCopying();
const ADDED = 'amount paused halted limitActedOn investedBeforeBudget mirrored stakes start';

/** Stores a follow as format 1 did. */
async function asFormat1({ follow }, $set) {
  await Follow.collection.updateOne({ _id: follow.id }, [{ $unset: ADDED.split(' ') }, { $set }]);
  await Portfolio.collection.updateOne({ _id: follow.followerId }, [{ $unset: 'origins.terms' }]);
}

test('upgrading protects own shares, says so once, and finishes what was owed', async () => {
  const halted = await market.invested({ lossLimitThb: 200 });
  const skipped = await market.pair();
  bodyOf(await skipped.follower.patch(skipped.path, { paused: true }));
  const owed = await market.person();
  const owedFollow = await owed.follows(skipped.master, { mode: 'alert' });
  await skipped.master.trades('buy', 100, 37);

  await asFormat1(halted, { keepOwnShares: false, pausedBy: 'lossLimit', sellOnLossLimit: true });
  await asFormat1(skipped, { keepOwnShares: true, pausedBy: null });
  await asFormat1({ follow: owedFollow }, { mode: 'auto', pausedBy: null });
  const signal = await Alert.collection.findOne({ followerId: owed.id });
  const payload = { signal, followerIds: [owed.id, skipped.follower.id] };
  await Task.collection.insertOne({
    _id: newId(),
    kind: 'copyFill',
    queue: `copies:${signal.masterId}:0`,
    tickSeq: 1,
    payload,
  });
  const { db } = mongoose.connection;
  await db
    .collection('marketstates')
    .insertOne({ ...market.api.ctx.market.state, _id: 'format 1' });
  await up(db);
  await up(db);
  await db.collection('marketstates').deleteOne({ _id: 'format 1' });
  await market.api.restart();
  await eventually(async () => (await owed.orders()).length === 1);
  await market.quote(37);
  await market.quote(37);

  assertHas(await halted.read(), {
    keepOwnShares: true,
    pausedBy: 'lossLimit',
    holdings: [],
    returnPct: -0.7,
  });
  const told = async ({ follower }) =>
    (await follower.feed()).notices.filter(({ kind }) => kind === 'ownSharesKept').length;
  assert.deepEqual([await told(halted), await told(skipped)], [1, 0]);
  assert.deepEqual(await skipped.follower.orders(), []);
});
