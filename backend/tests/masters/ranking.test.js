import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { bodyOf, startTestBackend } from '../support/index.js';
import { follow, newMaster, passDays, quote, rowOf, trade } from './trading.js';

let api, bold, careful, popular, follower;
const ranking = async (query = '') => bodyOf(await api.admin.get(`/masters?${query}`));
const names = async (query) => (await ranking(query)).items.map((row) => row.displayName);

before(async () => {
  api = await startTestBackend();
  bold = await newMaster(api, { displayName: 'Bold (a.*)', profits: [100] });
  careful = await newMaster(api, { displayName: 'ระวังตัว', profits: Array(15).fill(100) });
  popular = await newMaster(api, { displayName: 'Popular', profits: [100, 100, -1000] });
  follower = await api.newUser();
  await follow(follower, bold);
  await follow(follower, popular);
  await follow(await api.newUser(), popular);

  await trade(api, bold, 'buy', 10_000, 'AOT', 50);
  await api.step();
  for (const last of [60, 45, 55]) {
    await quote(api, 'AOT', last);
    await passDays(api, 1);
  }
});
after(() => api.stop());

test('each sort puts its best first, and return is the default', async () => {
  assert.deepEqual(await names(), ['Bold (a.*)', 'ระวังตัว', 'Popular']);
  assert.deepEqual(await names('sort=winRate'), ['ระวังตัว', 'Popular', 'Bold (a.*)']);
  assert.deepEqual(await names('sort=followers'), ['Popular', 'Bold (a.*)', 'ระวังตัว']);
  assert.deepEqual(await names('sort=drawdown'), ['Bold (a.*)', 'ระวังตัว', 'Popular']);
  assert.deepEqual(await names('sort=followersProfit'), ['Bold (a.*)', 'ระวังตัว', 'Popular']);
});

test('a row has the figures of the record', async () => {
  // Cash of 499,315 after the buy, and 10,000 shares that closed at 60, 45 and 55.
  const { leadPct, ...row } = await rowOf(api, bold);
  assert.deepEqual(row, {
    id: bold.id,
    rank: 1,
    displayName: 'Bold (a.*)',
    simulated: false,
    mistake: null,
    labels: [],
    returnPct: 4.93,
    returnDays: 34,
    skillScore: 50,
    skillVerdict: 'tooEarly',
    winRate: 5,
    positionsWonPct: 5,
    closingTrades: 20,
    followers: 1,
    // 1,000 copied shares, up 5 each, less a fee of 78.50.
    followersProfit: 4921.5,
    maxDrawdownPct: -13.64,
    riskScore: 10,
    sparkline: [0, 9.93, -5.07, 4.93, 4.93],
  });
});

test('a search is plain text in any case, and keeps the overall rank', async () => {
  assert.deepEqual(await names('q=%20POP%20'), ['Popular']);
  assert.deepEqual(await names('q=.*'), ['Bold (a.*)']);
  assert.deepEqual(await names('q=nobody'), []);
  assert.equal((await ranking(`q=${encodeURIComponent('ระวัง')}`)).items[0].rank, 2);
});

test('the risk filter keeps one level', async () => {
  assert.deepEqual(await names('risk=high'), ['Bold (a.*)']);
  assert.deepEqual(await names('risk=low'), ['ระวังตัว', 'Popular']);
  assert.deepEqual(await names('risk=medium'), []);
});

test('the own card gives the rank in the sort asked for', async () => {
  const own = bodyOf(await popular.get('/masters/me?sort=followers'));
  assert.deepEqual([own.master.rank, own.total], [1, 3]);
  assert.equal(bodyOf(await popular.get('/masters/me')).master.rank, 3);
});

test('the profile has the statistics, the holdings and the last 20 trades', async () => {
  await quote(api, 'AOT', 48);
  const master = bodyOf(await follower.get(`/masters/${bold.id}`));
  assert.deepEqual(
    master.navHistory.map(({ nav }) => nav),
    [1_000_000, 1_099_315, 949_315, 1_049_315, 979_315],
  );
  assert.ok(master.navHistory.every(({ index }) => index > 0));
  assert.deepEqual(master.holdings, [{ symbol: 'AOT', weightPct: 49.01, unrealizedPct: -4.15 }]);
  assert.deepEqual([master.unrealizedLoss, master.cashPct, master.copies], [-20_785, 50.99, 1]);
  assert.deepEqual(master.monthlyReturns, [{ month: '2027-01', returnPct: -2.07 }]);
  assert.deepEqual([master.sharpe, master.profitFactor], [3.15, null]);
  assert.equal(master.trades.length, 20);
  assert.deepEqual([master.trades[0].symbol, master.trades[0].qty], ['AOT', 10_000]);
  assert.equal(bodyOf(await follower.get(`/masters/${popular.id}`)).profitFactor, 0.2);
});

test('the preview gives what a Follower with the same settings really made', async () => {
  // The Master's made-up past lies before the preview's 90 days.
  const [master, copier] = [await newMaster(api, { days: 100 }), await api.newUser()];
  const settings = { allocationPct: 3, perTradeCapThb: 20_000 };
  const path = `/masters/${master.id}/preview?${new URLSearchParams(settings)}`;
  await follow(copier, master, settings);
  const matcher = await api.newUser();
  bodyOf(await matcher.post('/follows', { masterId: master.id, mode: 'auto', amountThb: 300_000 }));
  for (const move of [
    ['buy', 5000, 'CPALL', 40],
    ['buy', 100, 'ADVANC', 360],
    ['sell', 2000, 'CPALL', 45],
  ]) {
    await trade(api, master, ...move);
    await api.step();
  }

  const preview = bodyOf(await api.admin.get(`${path}&amountThb=300000`));
  const { nav } = bodyOf(await copier.get('/portfolio'));
  assert.equal(nav, 1_002_400);
  assert.deepEqual(
    [preview.days, preview.profit, preview.fees, preview.trades, preview.copied, preview.tooSmall],
    [90, 2400, 100, 3, 2, 1],
  );
  const matched = bodyOf(await matcher.get('/portfolio')).nav - 1_000_000;
  assert.equal(preview.withAmount.profit.toFixed(2), matched.toFixed(2));
  assert.equal(preview.master.returnPct, (await rowOf(api, master)).returnPct);
  bodyOf(await master.patch('/profile', { isMaster: false }));
});

test('paging neither repeats nor skips a Master while ranks move', async () => {
  await quote(api, 'AOT', 70);
  const first = await ranking('limit=1');
  assert.equal(first.items[0].id, bold.id);
  await quote(api, 'AOT', 30);
  assert.equal((await rowOf(api, bold)).rank, 3);

  const rest = await ranking(`cursor=${first.next}`);
  assert.deepEqual(rest.items.map(({ id }) => id).sort(), [careful.id, popular.id].sort());
  assert.equal(rest.next, null);
});

test('a process that never saw a cursor goes on in its order, after ranks have moved', async () => {
  const idsOf = ({ items }) => items.map(({ id }) => id);
  await quote(api, 'AOT', 70);
  const [whole, first] = [await ranking(), await ranking('limit=1')];
  await quote(api, 'AOT', 30);
  await api.restart();
  assert.deepEqual(
    [...idsOf(first), ...idsOf(await ranking(`cursor=${first.next}`))],
    idsOf(whole),
  );
});

test('bad input is refused with its field', async () => {
  for (const [path, field] of [
    ['/masters?sort=luck', 'sort'],
    ['/masters?period=5Y', 'period'],
    [`/masters/${bold.id}/preview?amountThb=lots`, 'amountThb'],
    ['/masters?risk=11', 'risk'],
    ['/masters?cursor=%7B', 'cursor'],
    [`/masters/${bold.id}/preview?allocationPct=101&perTradeCapThb=5`, 'allocationPct'],
    [`/masters/${bold.id}/preview?allocationPct=10&perTradeCapThb=0`, 'perTradeCapThb'],
    [`/masters/${bold.id}/preview?allocationPct=10`, 'perTradeCapThb'],
    ['/portfolio/history?range=5Y', 'range'],
  ]) {
    const { status, body } = await follower.get(path);
    assert.deepEqual([status, body.field], [400, field], path);
  }
  assert.equal((await follower.get(`/masters/${follower.id}`)).status, 404);
  assert.equal((await api.anonymous.get('/masters')).status, 401);
});
