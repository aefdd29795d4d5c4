import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseConfig } from './settings.js';

test('an empty value means unset, and no secret has a default', () => {
  const config = parseConfig({ PORT: '', ROLE: ' ', MONGODB_URI: '', MARKET_SEED: '' });
  assert.deepEqual(config, parseConfig({}));
  const { port, host, role, marketHours, marketMode, demoMasters, rateLimit } = config;
  assert.deepEqual(
    [port, host, role, marketHours, marketMode, demoMasters, rateLimit],
    [4000, '127.0.0.1', 'all', 'always', 'live', true, true],
  );
  assert.deepEqual(
    [config.marketSeed, config.mongodbUri, config.corsOrigins],
    [undefined, undefined, []],
  );
});

test('a bad setting is named, with what it may be', () => {
  assert.throws(() => parseConfig({ ROLE: 'worker' }), /ROLE must be one of all, api, engine/);
  for (const PORT of ['http', '70000', '-1', '80.5']) {
    assert.throws(() => parseConfig({ PORT }), /PORT must be a whole number from 0 to 65535/);
  }
  assert.throws(() => parseConfig({ MONGODB_URI: 'localhost' }), /MONGODB_URI must be an address/);
});

test('a choice is read in any letter case, and with spaces around it', () => {
  const { marketHours, demoMasters } = parseConfig({ MARKET_HOURS: 'SET', DEMO_MASTERS: ' Off ' });
  assert.deepEqual([marketHours, demoMasters], ['set', false]);
});
