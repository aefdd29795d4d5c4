import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { STYLES } from '../rules/masters/bots/styles.js';
import { spawnFake } from './spawnFake.js';

let fake;
let ann;

before(async () => {
  fake = await spawnFake({ demo: true });
  ann = await fake.newUser();
});
afterEach(() => fake.setSwitches());
after(() => fake.stop());

const statusOf = async (path) => (await ann.get(path)).status;

test('it fails or answers 401 until it is switched back', async () => {
  for (const [switches, status] of [
    [{ fail: 500 }, 500],
    [{ fail: 503 }, 503],
    [{ unauthorized: true }, 401],
    [{}, 200],
  ]) {
    await fake.setSwitches(switches);
    assert.equal(await statusOf('/portfolio'), status);
  }
  await fake.setSwitches({ fail: 'hangUp' });
  await assert.rejects(ann.get('/portfolio'), { code: 'ECONNRESET' });
});

test('a delay holds only the routes that it names', async () => {
  await fake.setSwitches({ delayMs: 60_000, only: '/orders' });
  const held = statusOf('/orders').then(
    () => 'answered',
    () => 'cut off by the stop',
  );
  assert.equal(await statusOf('/portfolio'), 200);
  assert.equal(await Promise.race([held, statusOf('/quotes')]), 200);

  await fake.setSwitches({ delayMs: 10 });
  assert.equal(await statusOf('/orders'), 200);
});

test('a mistyped switch is refused, not ignored', () =>
  assert.rejects(fake.setSwitches({ delay: 100 }), /answered 400/));

test('quotes stay as they are from tick to tick', async () => {
  const prices = async () => (await ann.get('/quotes')).body.items.map(({ last }) => last);
  const earlier = await prices();
  await fake.step();
  assert.deepEqual(await prices(), earlier);
});

test('the demo has simulated Masters, who can be retired, and a weekly tournament', async () => {
  const { items: masters } = (await ann.get('/masters')).body;
  assert.equal(masters.length, Object.keys(STYLES).length);
  assert.equal((await ann.get(`/masters/${masters[0].id}`)).body.trades.length, 20);
  await fake.admin.delete(`/admin/simulated-masters/${masters[0].id}`);
  assert.equal(await statusOf(`/masters/${masters[0].id}`), 404);
  assert.equal((await ann.get('/tournaments?status=active')).body.items[0].period, 'weekly');
});
