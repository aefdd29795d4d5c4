import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { DAY, HOUR } from '../../../rules/calendar.js';
import { createPriceSource } from '../../../rules/market/priceSource.js';
import { parseConfig } from '../../config/settings.js';
import { startLocalDatabase } from '../../database/localDatabase.js';
import { MarketState } from '../../models/MarketState.js';
import { startBackend } from '../../server.js';
import { unpackMarket } from '../../services/market/packedMarket.js';
import {
  bodyOf,
  createClient,
  removeFolder,
  runCommand,
  TEST_SETTINGS,
  temporaryFolder,
} from '../support/index.js';

const FORMAT_1 = fileURLToPath(new URL('../fixtures/format-1.jsonl.gz', import.meta.url));

test('an upgraded market has no made-up past, and carries on with news', async (context) => {
  const folder = temporaryFolder();
  const database = await startLocalDatabase(folder);
  const env = { MONGODB_URI: database.uri };
  const running = [];
  context.after(async () => {
    for (const part of [...running, database]) await part.stop();
    removeFolder(folder);
  });
  assert.equal((await runCommand(env, 'restore', FORMAT_1)).code, 0);
  const api = await startBackend(parseConfig({ ...TEST_SETTINGS, DATA_DIR: folder, ...env }));
  running.push(api);
  const account = { username: 'reader', password: 'practice-makes-perfect' };
  const { token } = bodyOf(await createClient(() => api.url).post('/auth/signup', account));
  const read = async (path) => bodyOf(await createClient(() => api.url, token).get(path));

  assert.deepEqual((await read('/news')).items, []);
  const { company, last, market } = await read('/quotes/PTT');
  assert.deepEqual([company.quarters, Math.round(company.pe)], [[], 9]);
  assert.equal((await read('/quotes/PTT/candles?range=1D')).items.at(-1).close, last);
  const { items } = await read('/calendar');
  assert.equal(items.filter(({ kind }) => kind === 'results').length, 50);

  const { calendar } = api.ctx.market;
  const source = createPriceSource({ mode: 'live', calendar });
  let state = unpackMarket(await MarketState.collection.findOne());
  for (let day = 1; day <= 5; day += 1) {
    const rolled = source.roll(state, calendar.dayEnd(state.at));
    state = source.tick(rolled, new Date(Date.parse(market.now) + day * DAY), { step: HOUR });
  }
  assert.ok(state.newsCount > 0 && state.quotes.every((quote) => Number.isInteger(quote.last)));
});
