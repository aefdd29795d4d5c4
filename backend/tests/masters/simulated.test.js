import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY, HOUR, MINUTE } from '../../../rules/calendar.js';
import { Order } from '../../models/Order.js';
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

test('names, descriptions and reasons come in the reader’s language', async () => {
  const thai = { 'Accept-Language': 'th' };
  const path = `/masters/${named('Day Trader Bot').id}`;
  const profile = bodyOf(await api.admin.get(path, undefined, thai));
  for (const text of [
    profile.displayName,
    profile.bio,
    ...profile.trades.map(({ note }) => note),
  ]) {
    assert.match(text, /[ก-ฮ]/);
  }
  assert.ok(
    profile.mistake === 'overtrading' && profile.feesPct > 10 && profile.tradesPerWeek > 50,
  );
  const { items } = bodyOf(await api.admin.get(`/masters?q=${encodeURIComponent('เดย์ เทรด')}`));
  assert.deepEqual([items.length, items[0].displayName], [1, 'Day Trader Bot']);
});

test('the sort by skill is the same for every period', async () => {
  const scoresIn = async (period) =>
    bodyOf(await api.admin.get(`/masters?sort=skill&period=${period}`)).items.map(
      ({ skillScore }) => skillScore,
    );
  const scores = await scoresIn('1M');
  assert.deepEqual(
    await scoresIn('1Y'),
    scores.toSorted((a, b) => b - a),
  );
  assert.ok(scores[0] > 90 && scores.at(-1) < 10);
});

test('a preview finds the return that the ranking shows, dividends included', async () => {
  const { id, returnPct } = named('Wide Net Bot');
  const preview = bodyOf(await api.admin.get(`/masters/${id}/preview?amountThb=1000000`));
  assert.equal(preview.master.returnPct, returnPct);
  assert.ok(Math.abs(preview.withAmount.returnPct - returnPct) < 1);
});

test('a newcomer every ten minutes makes no bot trade', async () => {
  // Its next sale is days away, and on flat prices it has nothing else to do.
  const bot = named('Wide Net Bot');
  for (const ms of [8 * HOUR, 1000, 8 * HOUR, 1000]) await wait(ms);
  const since = api.ctx.market.now();
  for (let newcomer = 0; newcomer < 6; newcomer += 1) {
    await follow(await api.newUser(), bot);
    await wait(10 * MINUTE);
  }
  assert.equal(await Order.countDocuments({ portfolioId: bot.id, createdAt: { $gt: since } }), 0);
});

test('a stop-loss from a bot’s past still guards it, and tells its Followers why', async () => {
  const bot = named('Good News Bot');
  const user = await api.newUser();
  await follow(user, bot, { mode: 'alert' });
  const { symbol, stopLoss } = await Order.findOne({ portfolioId: bot.id, status: 'waiting' });
  await api.step({ quotes: [{ symbol, last: stopLoss / 100 }] });
  const alert = bodyOf(await user.get('/alerts')).items.find((one) => one.symbol === symbol);
  assert.equal(alert.side, 'sell');
  assert.match(alert.masterNote, /stop-loss/);
});

test('they keep trading, a few times a day', async () => {
  const since = api.ctx.market.now();
  for (let turn = 0; turn < 6; turn += 1) {
    await wait(8 * HOUR);
    await api.step();
    await ranking();
  }
  const perBotAndDay = (await Trade.countDocuments({ at: { $gt: since } })) / 24 / 2;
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
