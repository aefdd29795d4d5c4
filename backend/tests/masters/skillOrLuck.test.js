import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { bodyOf, startTestBackend } from '../support/index.js';
import { follow, newMaster, passDays, quote, rowOf, trade } from './trading.js';

let api;
before(async () => (api = await startTestBackend()));
after(() => api.stop());

const ranking = async (query) => bodyOf(await api.admin.get(`/masters?${query}`));

test('each period has its own return, and its lead is over the index on the same days', async () => {
  const master = await newMaster(api, { days: 400 });
  await trade(api, master, 'buy', 10_000, 'AOT', 50);
  await quote(api, 'AOT', 60);
  await passDays(api, 40);

  const { items } = bodyOf(await master.get('/quotes'));
  await api.step({
    quotes: items.map(({ symbol, last }) => ({ symbol, last: Math.round(last * 120) / 100 })),
  });

  // Every share is up 20%, and the Master has 600,000 of 1,099,215 in one.
  const month = await ranking('period=1M');
  assert.ok(Math.abs(month.indexReturnPct - 20) < 0.05);
  assert.deepEqual([month.items[0].returnPct, month.items[0].returnDays], [10.92, 30]);
  for (const period of ['1M', '3M', '1Y']) {
    const {
      items: [row],
      indexReturnPct,
    } = await ranking(`period=${period}`);
    assert.equal(row.leadPct.toFixed(2), (row.returnPct - indexReturnPct).toFixed(2), period);
    if (period !== '1M') assert.equal(row.returnPct, 21.92);
  }

  // A record of 31 days is held against those days, and not against the index's whole year.
  const young = await newMaster(api);
  const row = (await ranking('period=1Y')).items.find(({ id }) => id === young.id);
  assert.deepEqual([row.returnDays, row.leadPct], [31, -month.indexReturnPct]);
});

test('selling a winner in parts raises the win rate, and not the positions won', async () => {
  const master = await newMaster(api);
  await trade(api, master, 'buy', 500, 'PTT', 30);
  for (let part = 0; part < 5; part += 1) await trade(api, master, 'sell', 100, 'PTT', 35);
  const { winRate, positionsWonPct } = await rowOf(api, master);
  assert.deepEqual([winRate, positionsWonPct], [20, 4.76]);
});

test('one who mostly copies is labelled, and so is one with no fill in 14 days', async () => {
  const [leader, copier] = [await newMaster(api), await newMaster(api)];
  await follow(copier, leader, { allocationPct: 1 });
  const buy = { symbol: 'PTT', side: 'buy', qty: 100, type: 'market' };
  await Promise.all(Array.from({ length: 41 }, () => leader.post('/orders', buy).then(bodyOf)));
  await api.step();
  await api.step();
  const labels = async () => [(await rowOf(api, leader)).labels, (await rowOf(api, copier)).labels];

  await passDays(api, 13);
  assert.deepEqual(await labels(), [[], ['copier']]);
  await passDays(api, 1);
  assert.deepEqual(await labels(), [['inactive'], ['inactive', 'copier']]);
});

test('an account asleep in cash is under every investor by drawdown', async () => {
  const { items } = await ranking('sort=drawdown');
  const holders = await Promise.all(
    items.map(async ({ id }) => bodyOf(await api.admin.get(`/masters/${id}`)).holdings.length > 0),
  );
  assert.deepEqual(holders, [true, true, true, false, false]);
  assert.ok(items[2].maxDrawdownPct < items[4].maxDrawdownPct);
});
