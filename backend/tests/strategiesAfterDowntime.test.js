import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY } from '../../rules/calendar.js';
import { bodyOf, startTestBackend } from './support/index.js';
import { stepToNextRun } from './support/strategies.js';

test('after 40 days without a tick, an AI strategy waits for history and stays on', async (t) => {
  const api = await startTestBackend();
  t.after(() => api.stop());
  const ann = await api.newUser();
  await api.step({ at: new Date(+api.ctx.market.now() + 40 * DAY) });
  const terms = { name: 'Robot', kind: 'ai', symbols: ['AOT'], threshold: 0.5 };
  bodyOf(await ann.put('/strategies', { ...terms, maxPositionThb: 50_000 }));
  for (let run = 0; run < 3; run += 1) await stepToNextRun(api);
  const { at } = await stepToNextRun(api);

  const [{ enabled, waiting, lastError, lastRunAt }] = bodyOf(await ann.get('/strategies')).items;
  assert.deepEqual([enabled, waiting, lastError, lastRunAt], [true, true, null, at]);
  assert.equal(bodyOf(await ann.get('/strategies/models')).items[0].status, 'waiting');
});
