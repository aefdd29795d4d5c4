import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR } from '../../../rules/calendar.js';
import { Trade } from '../../models/Trade.js';
import { audit } from '../../services/audit/audit.js';
import { bodyOf, startTestBackend } from '../support/index.js';
import { follow, rowOf } from './trading.js';

let api, bots;
const ranking = async () => bodyOf(await api.admin.get('/masters')).items;
const wait = (ms) => api.step({ at: new Date(+api.ctx.market.now() + ms) });
const named = (name) => bots.find(({ displayName }) => displayName === name);

before(async () => {
  api = await startTestBackend();
  await api.newUser({ displayName: 'energy bot' });
  await api.restart({ env: { DEMO_MASTERS: 'on' } });
  bots = await ranking();
});
after(() => api.stop());

test('all 24 are ranked from the first answer, with records that pass the audit', async () => {
  assert.equal(bots.length, 24);
  assert.ok(bots.every(({ simulated, returnDays }) => simulated && returnDays === 90));
  assert.ok(bots.some(({ returnPct }) => returnPct < 0));
  for (const { id } of bots) {
    const { recordSince, style, trades } = bodyOf(await api.admin.get(`/masters/${id}`));
    assert.ok(api.ctx.market.now() - new Date(recordSince) >= 365 * DAY);
    assert.ok(style && trades.length === 20);
  }
  assert.deepEqual(await audit(), []);
});

test('a name that a user already has is numbered', () => assert.ok(named('Energy Bot 2')));

test('a restart creates none of them again', async () => {
  await api.restart();
  assert.deepEqual(await ranking(), bots);
});

test('they keep trading, a few times a day', async () => {
  const since = api.ctx.market.now();
  for (let turn = 0; turn < 9; turn += 1) {
    await wait(8 * HOUR);
    await api.step();
    await ranking();
  }
  const perBotAndDay = (await Trade.countDocuments({ at: { $gt: since } })) / 24 / 3;
  assert.ok(perBotAndDay > 0.5 && perBotAndDay < 6, `${perBotAndDay}`);
  assert.deepEqual(await audit(), []);
});

test('the ranking kept day by day covers 90 days, and equals one read afresh', async () => {
  const kept = await ranking();
  const { navHistory, nav } = bodyOf(await api.admin.get(`/masters/${kept[0].id}`));
  // Today's value, 90 closes, and before them the close that the window starts from.
  const start = navHistory.at(-92).nav;
  assert.equal(kept[0].returnPct, Math.round((nav / start - 1) * 10_000) / 100);

  await api.restart();
  assert.deepEqual(await ranking(), kept);
});

test('an admin retires one for good, and its Followers are stopped', async () => {
  const bot = named('Day Trader Bot');
  const path = `/admin/simulated-masters/${bot.id}`;
  const user = await api.newUser();
  await follow(user, bot);
  assert.equal((await user.delete(path)).status, 403);
  assert.equal((await api.admin.delete(`/admin/simulated-masters/${user.id}`)).status, 404);

  bodyOf(await api.admin.delete(path));
  assert.equal(await rowOf(api, bot), undefined);
  await api.restart();
  const since = api.ctx.market.now();
  for (const ms of [DAY, 1000, 8 * HOUR, 1000]) await wait(ms);

  assert.equal((await ranking()).length, 23);
  assert.equal(await Trade.countDocuments({ portfolioId: bot.id, at: { $gt: since } }), 0);
  assert.equal(bodyOf(await user.get('/follows')).items[0].active, false);
  const listed = bodyOf(await api.admin.get('/admin/simulated-masters')).items;
  assert.deepEqual(
    listed.filter(({ retired }) => retired).map(({ id }) => id),
    [bot.id],
  );
});
