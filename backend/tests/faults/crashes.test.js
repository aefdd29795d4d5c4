import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { createCleanUps } from './cleanUps.js';
import { runDrill } from './drill.js';
import { startOneMachine } from './oneMachine.js';
import { verdictOn } from './verdict.js';

const cleanUps = createCleanUps();
let site;
let drill;
before(async () => (site = await startOneMachine(cleanUps)));
after(cleanUps.run);

test('under load, kill -9 of the backend and of mongod loses nothing and repeats nothing', async () => {
  drill = await runDrill(site, ['kill mongod', 'kill the backend', 'kill both'], { seed: 1 });
  assert.deepEqual(drill.problems, []);
  const { acknowledgedOrders, copies, unavailable } = drill.counts;
  assert.ok(acknowledgedOrders > 0 && copies > 0 && unavailable > 0, JSON.stringify(drill.counts));
});

test('the verdict catches a lost order, an extra one, a double tick and a false price', async () => {
  const { crowd, promised, states } = drill.evidence;
  const [, ...allButOne] = promised.orders;
  const repriced = states.map((state) => ({ ...state, prices: { ...state.prices, PTT: 1 } }));
  for (const [planted, found] of [
    [{ promised: { ...promised, orders: new Set([...promised.orders, 'x']) } }, /x was lost/],
    [{ promised: { ...promised, orders: new Set(allButOne) } }, /never told/],
    [{ states: [...states, states.at(-1)] }, /does not follow/],
    [{ states: repriced }, /but its tick at 1$/],
  ]) {
    const { problems } = await verdictOn({ crowd, promised, states, ...planted });
    assert.match(problems[0], found);
  }
});
