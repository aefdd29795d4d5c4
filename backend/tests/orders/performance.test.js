import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bodyOf } from '../support/index.js';
import { assertHas, useMarket, when } from './support.js';

const market = useMarket();
const resultsOf = async (user) => bodyOf(await user.get('/portfolio/performance'));

test('performance splits the profit, says what a stop saved, and starts afresh on a reset', async () => {
  const ann = await market.trader({ holding: 1000 });
  await ann.place('sell', 400, when({ stopLoss: 38 }));
  await market.quote(38);
  await market.api.step({
    quotes: [{ symbol: 'PTT', last: 35 }],
    dividends: [{ symbol: 'PTT', perShare: 1 }],
  });

  const results = await resultsOf(ann);
  assertHas(results, {
    returnPct: -0.33,
    realizedPnl: -875.12,
    unrealizedPnl: -3037.68,
    dividends: 600,
    fees: 112.8,
    winRate: 0,
    bySource: { manual: -3312.8, copy: 0, strategy: 0 },
    bySymbol: [{ symbol: 'PTT', profit: -3312.8 }],
  });
  assertHas(results.bySector[0], { sectorEn: 'Energy & Utilities', value: 21_000 });
  assertHas(results.findings[0], { kind: 'stopsSaved', amount: 1200 });
  assert.ok(results.indexReturnPct < 0);
  assert.equal(bodyOf(await ann.get('/trades?side=sell')).items.length, 1);

  await ann.post('/portfolio/reset');
  assertHas(await resultsOf(ann), {
    returnPct: 0,
    indexReturnPct: 0,
    dividends: 0,
    winRate: null,
    findings: [],
  });
});

test('the CSV keeps Thai and numbers as they are, and no note becomes a formula', async () => {
  const ann = await market.trader();
  async function download() {
    const headers = { authorization: `Bearer ${ann.token}` };
    const response = await fetch(`${market.api.url}/api/trades.csv`, { headers });
    assert.match(response.headers.get('content-type'), /^text\/csv/);
    return Buffer.from(await response.arrayBuffer())
      .toString()
      .split('\r\n')
      .slice(0, -1);
  }
  assert.deepEqual(await download(), [
    '\uFEFFat,bangkokTime,symbol,side,qty,price,gross,fee,net,realizedPnl,exit,source,strategy,note,orderId',
  ]);

  await Promise.all(Array.from({ length: 110 }, () => ann.place('buy', 100)));
  await market.quote(40);
  for (const note of ['น้ำมันขึ้น, "แรง"', '=1+1', ' @SUM(A1)', '-2+3', '\t+1'])
    await ann.place('sell', 100, { note });
  await market.quote(40);
  const [, ...rows] = await download();
  assert.equal(new Set(rows).size, 115);
  assert.deepEqual(
    rows
      .slice(0, 5)
      .map((row) => row.match(/,PTT,sell,100,40,4000,50,3950,-100,,manual,,(.*),/)[1]),
    ["'+1", "'-2+3", "'@SUM(A1)", "'=1+1", '"น้ำมันขึ้น, ""แรง"""'],
  );
});
