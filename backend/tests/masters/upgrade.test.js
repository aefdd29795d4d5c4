import assert from 'node:assert/strict';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { NEWS_STYLES, STYLES } from '../../../rules/masters/bots/styles.js';
import { up } from '../../migrations/002d-masters.js';
import { NewsItem } from '../../models/NewsItem.js';
import { Portfolio } from '../../models/Portfolio.js';
import { SimulatedMaster } from '../../models/SimulatedMaster.js';
import { bodyOf, startTestBackend } from '../support/index.js';
import { newMaster } from './trading.js';

test('after an upgrade the old bots keep their records, and the new ones start that day', async (t) => {
  const api = await startTestBackend();
  t.after(api.stop);
  const now = api.ctx.market.now();
  for (const style of Object.keys(STYLES).filter((key) => !NEWS_STYLES.includes(key))) {
    const { id } = await newMaster(api, { displayName: STYLES[style].names.en, profits: [500] });
    const formatOne = { style, lastTurnAt: now, welcomeAt: now, welcomedAt: now, retired: false };
    await SimulatedMaster.collection.insertOne({ _id: id, ...formatOne });
  }
  const [veteran, almost] = [await newMaster(api), await newMaster(api, { days: 29.9 })];
  await Portfolio.collection.updateMany({}, { $unset: { announcedEpoch: 1 } });
  await NewsItem.deleteMany({});

  await up(mongoose.connection.db);
  await api.restart({ env: { DEMO_MASTERS: 'on' } });
  const thai = { 'Accept-Language': 'th' };
  const { items } = bodyOf(await veteran.get('/masters?q=bot', undefined, thai));
  assert.equal(items.length, 12);
  assert.ok(items.every((row) => row.displayName.startsWith('บอท') && row.returnPct === 0.05));
  assert.equal(await SimulatedMaster.collection.countDocuments({ welcomeAt: { $ne: null } }), 0);
  const fresh = { optedIn: true, resetAt: now, 'stats.fills': 0 };
  assert.equal(await Portfolio.countDocuments(fresh), NEWS_STYLES.length);

  await api.step({ at: new Date(+now + 3 * 3600_000) });
  const kindsOf = async (user) => bodyOf(await user.get('/alerts')).notices.map(({ kind }) => kind);
  assert.deepEqual([await kindsOf(veteran), await kindsOf(almost)], [[], ['becameMaster']]);
});
