import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY } from '../../../rules/calendar.js';
import { Notice } from '../../models/Notice.js';
import { Task } from '../../models/Task.js';
import { Watchlist } from '../../models/Watchlist.js';
import { saveNews } from '../../services/market/news.js';
import { tellNews } from '../../services/market/newsNotices.js';
import { bodyOf, startTestBackend } from '../support/index.js';

const START = Date.parse('2027-01-11T03:00:00Z');
let api;
let ann;
before(async () => {
  api = await startTestBackend();
  ann = await api.newUser();
});
after(() => api.stop());

const read = async (path, user = ann) => bodyOf(await user.get(path));
const noticesOf = async (user) => (await read('/alerts', user)).notices;

test('a new installation has a year of news, in pages and by share and kind', async () => {
  const all = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await read(`/news?limit=200&cursor=${cursor}`);
    all.push(...page.items);
    cursor = page.next;
  }
  const times = all.map(({ at }) => Date.parse(at));
  assert.deepEqual(
    times,
    times.toSorted((a, b) => b - a),
  );
  assert.ok(times[0] < START && times.at(-1) < START - 365 * DAY);
  assert.equal(new Set(all.map(({ id }) => id)).size, (await read('/quotes')).market.newsCount);

  const filters = {
    'symbol=ptt&kind=results': ({ symbol, kind }) => symbol === 'PTT' && kind === 'results',
    'symbols=AOT,bh': ({ symbol }) => symbol === 'AOT' || symbol === 'BH',
    'affecting=BH': ({ symbol, sector }) =>
      symbol ? symbol === 'BH' : !sector || sector === 'Health Care Services',
  };
  for (const [query, passes] of Object.entries(filters)) {
    assert.deepEqual((await read(`/news?${query}`)).items, all.filter(passes).slice(0, 50), query);
  }
  for (const field of ['symbol', 'kind', 'cursor']) {
    const { status, body } = await ann.get(`/news?${field}=nope`);
    assert.deepEqual([status, body.field], [400, field]);
  }
});

test('a company’s figures agree with its news and its price', async () => {
  const { last, company, usualVolume } = await read('/quotes/KBANK');
  const newest = async (kind, limit) =>
    (await read(`/news?symbol=KBANK&kind=${kind}&limit=${limit}`)).items;
  const total = (items, field) => items.reduce((sum, item) => sum + item[field], 0);
  const near = (value, wanted) => assert.ok(Math.abs(value - wanted) < 0.006, `${value} ${wanted}`);
  near(company.eps, total(await newest('results', 4), 'eps'));
  near(company.pe, last / company.eps);
  near(company.dividendYieldPct, (100 * total(await newest('dividend', 2), 'perShare')) / last);
  assert.deepEqual([company.quarters.length, usualVolume], [4, 15_500_000]);
});

test('the calendar has dates and declared dividends, soonest first, and no outcome', async () => {
  const { items, next } = await read('/calendar');
  const dates = items.map(({ date }) => date);
  assert.deepEqual([dates, next], [dates.toSorted(), null]);
  assert.ok(dates[0] > '2027-01-11' && dates.at(-1) > '2027-03-11');
  assert.deepEqual(
    new Set(items.flatMap(Object.keys)),
    new Set(['date', 'at', 'kind', 'symbol', 'perShare']),
  );
  assert.deepEqual(
    (await read('/calendar?symbol=ptt')).items,
    items.filter(({ symbol }) => symbol === 'PTT'),
  );
});

test('an item that is stored is not served before this process has its tick', async () => {
  const before = await read('/news');
  await saveNews([{ seq: Number(before.items[0].id) + 1, at: new Date(START), kind: 'economy' }]);
  assert.deepEqual(await read('/news'), before);
});

test('holders and watchers are told once, each in their language, and not of rumours', async () => {
  const [watcher, stranger] = [await api.newUser({ locale: 'th' }), await api.newUser()];
  for (const user of [ann, watcher]) bodyOf(await user.put('/watchlist/PTT'));
  bodyOf(await ann.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 1000 }));
  await api.step({ quotes: [{ symbol: 'PTT', last: 40, prevClose: 40 }] });
  await api.step({
    news: ['rumour', 'results'].map((kind) => ({ kind, symbol: 'PTT', tone: 'bad' })),
  });

  for (const [user, mark] of [
    [ann, /Simulated/],
    [watcher, /จำลอง/],
  ]) {
    const [{ headline }] = (await read('/news', user)).items;
    const told = (await noticesOf(user)).filter(({ kind }) => kind === 'news');
    assert.deepEqual(
      told.map(({ message }) => message),
      [headline],
    );
    assert.match(headline, mark);
  }
  assert.deepEqual(await noticesOf(stranger), []);
  const { last, company } = await read('/quotes/PTT');
  assert.deepEqual([last, company.quarters.at(-1).surprisePct], [40, -8]);

  await api.step({
    at: new Date(START + DAY),
    quotes: [{ symbol: 'PTT', last: 38.5 }],
    dividends: [{ symbol: 'PTT', perShare: 1.5 }],
  });
  const kindsOf = async (user) => (await noticesOf(user)).slice(0, 2).map(({ kind }) => kind);
  assert.deepEqual(await kindsOf(ann), ['dividendPaid', 'news']);
  assert.deepEqual(await kindsOf(watcher), ['news', 'news']);
  const { prevClose, changePct } = await read('/quotes/PTT');
  assert.deepEqual([prevClose, changePct, (await read('/quotes')).index.changePct], [38.5, 0, 0]);
});

test('a scripted market has no news of its own, and refuses a step that makes no sense', async () => {
  const before = await read('/news');
  await api.step({ at: new Date(START + 45 * DAY) });
  const dividend = { symbol: 'PTT', perShare: 1 };
  const refused = {
    dividendTooHigh: { dividends: [{ symbol: 'PTT', perShare: 38.5 }] },
    dividendRepeated: { dividends: [dividend, dividend] },
    newsNeedsTick: { dividends: [dividend], publish: false },
    newsNeedsSymbol: { news: [{ kind: 'company', tone: 'good' }] },
  };
  for (const [code, step] of Object.entries(refused)) {
    const { status, body } = await api.admin.post('/admin/market/step', step);
    assert.deepEqual([status, body.code], [400, code]);
  }
  assert.deepEqual(await read('/news'), before);
});

test('telling a crowd carries on after a failure, and tells nobody twice', async () => {
  const watchers = Array.from({ length: 1200 }, (_, at) => ({ _id: `w${at}`, symbols: ['TU'] }));
  await Watchlist.collection.insertMany(watchers);
  const item = { kind: 'dividend', symbol: 'TU', perShare: 30, story: 0 };
  const { insertedId } = await Task.collection.insertOne({ _id: 'crowd', payload: { item } });
  async function attempt(batches) {
    let left = batches;
    const transaction = (work) =>
      left-- > 0 ? work(undefined, () => {}) : Promise.reject(new Error('crash'));
    await tellNews(
      { ...api.ctx, engine: { transaction } },
      await Task.collection.findOne({ _id: insertedId }),
    );
  }
  await assert.rejects(attempt(1), /crash/);
  await attempt(Infinity);
  assert.equal(await Notice.countDocuments({ 'params.symbol': 'TU' }), watchers.length);
});
