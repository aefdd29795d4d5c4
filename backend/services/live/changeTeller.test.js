import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createChangeTeller, TURN } from './changeTeller.js';

const crowdOf = (name, length) => Array.from({ length }, (_, place) => `${name}${place}`);

function setUp(t) {
  let now = 0;
  const loop = { idle: 0, isBusy: false };
  t.mock.method(performance, 'eventLoopUtilization', () => loop);
  t.mock.timers.enable({ apis: ['setTimeout'] });
  t.mock.method(performance, 'now', () => now);
  const told = [];
  function pass(ms) {
    for (const end = now + ms; now < end; t.mock.timers.tick(1)) {
      now += 1;
      if (!loop.isBusy) loop.idle += 1;
    }
  }
  const teller = createChangeTeller((who, topics) => told.push({ who, topics, at: now }));
  return { teller, told, loop, pass, timeOf: (name) => told.find(({ who }) => who === name).at };
}

test('crowds that change together share one line, and each app is told once', (t) => {
  const { teller, told, pass } = setUp(t);
  const lanes = ['a', 'b', 'c', 'd'].map((name) => crowdOf(name, 25));
  for (const lane of lanes) {
    teller.tellSoon(lane, ['Orders'], false);
    teller.tellSoon(lane, ['Fills'], true);
  }
  pass(5000);
  assert.deepEqual(told.map(({ who }) => who).sort(), lanes.flat().sort());
  for (const [place, { topics, at }] of told.entries()) {
    assert.deepEqual(
      [topics, at],
      [['Orders', 'Fills'], 20 + Math.ceil((place + 1) / TURN.listeners) * TURN.ms],
    );
  }
});

test('someone’s own fill does not wait behind a crowd, even one that they are in', (t) => {
  const { teller, told, pass, timeOf } = setUp(t);
  teller.tellSoon(crowdOf('fan', 1000), ['Follows'], true);
  pass(100);
  teller.tellSoon(['ann'], ['Fills'], true);
  teller.tellSoon(['fan999'], ['Fills'], true);
  pass(5000);
  assert.ok(Math.max(timeOf('ann'), timeOf('fan999')) <= 120 + TURN.ms);
  assert.deepEqual(told.find(({ who }) => who === 'fan999').topics, ['Follows', 'Fills']);
  assert.equal(told.length, 1001);
});

test('what is told at once takes along what was owed, and a closed app is told nothing', (t) => {
  const { teller, told, pass } = setUp(t);
  teller.tellSoon(['ann', 'bob'], ['Orders'], false);
  teller.tellNow('ann', ['Drifting']);
  teller.drop('bob');
  pass(5000);
  assert.deepEqual(told, [{ who: 'ann', topics: ['Orders', 'Drifting'], at: 0 }]);
});

test('a process with no time to spare holds back a crowd, and nobody else', (t) => {
  const { teller, told, loop, pass } = setUp(t);
  loop.isBusy = true;
  teller.tellSoon(crowdOf('fan', 100), ['Fills'], true);
  teller.tellSoon(['ann'], ['Fills'], true);
  pass(1000);
  assert.deepEqual(
    told.map(({ who }) => who),
    ['ann'],
  );
  loop.isBusy = false;
  pass(Math.ceil(100 / TURN.listeners) * TURN.ms);
  assert.equal(told.length, 101);
});
