import assert from 'node:assert/strict';
import { test } from 'node:test';
import { translate } from '../../backend/services/translate.js';
import { mean } from '../../rules/lists.js';
import { newRoomCode } from '../../rules/practice/roomCode.js';
import { asSent } from '../dispatch.js';
import { openSitting, planOf } from './index.js';
import { createPlayer, SPEEDS } from './player.js';
import { resultOf } from './result.js';
import { openRoom, replay } from './room.js';
import { atMarket, exitFor } from './teaching.js';
import { asTaught, playOut } from './testing.js';

const planFor = (mood, length, draw = 0.5) => planOf(newRoomCode({ mood, length }, () => draw));
const WEEK = planFor('wild', 'week');
const withoutBots = (plan) => ({ ...plan, bots: null });
const open = (plan = withoutBots(WEEK)) => openRoom(plan, translate);
const sit = (plan, save, locale = 'en') =>
  openSitting(plan, { save, translate, localeNow: () => locale, breathe() {} });

function trade(room) {
  const [master] = room.request({ url: '/masters' }).items;
  const follow = { masterId: master.id, mode: 'auto', amountThb: 300_000 };
  room.request({ method: 'post', url: '/follows', data: follow });
  room.request(atMarket('buy', 'DELTA', 1000));
  room.tick();
  room.request(exitFor('DELTA', 1000, { trailPct: 3 }));
  return room;
}

test('the same code and orders give the same result, at any speed and whatever is looked at', () => {
  const playedAt = (speed, ms, urls) => {
    const room = trade(open(WEEK));
    const player = createPlayer(room);
    player.setSpeed(speed);
    while (room.step) {
      player.play();
      player.pass(ms);
      urls.forEach((url) => room.request({ url }));
    }
    return resultOf(room);
  };
  const result = playedAt('dayIn2', 700, [
    '/portfolio',
    '/alerts',
    '/masters',
    '/follows',
    '/news',
  ]);
  assert.ok(result.fills > 2);
  assert.deepEqual(playedAt('hourAMinute', 330, []), result);
  assert.notDeepEqual(playOut(trade(open(planFor('wild', 'week', 0.1)))).index, result.index);
});

test('a save resumes where it was, and goes on as the first room does', () => {
  const first = trade(open(WEEK));
  for (let ticks = 0; ticks < 700; ticks += 1) first.tick();
  const { id } = first.request(atMarket('buy', 'PTT', 100));
  first.request({ method: 'delete', url: `/orders/${id}` });

  const second = open(WEEK);
  Array.from(replay(second, asSent(first.save())));
  for (const url of ['/portfolio', '/orders', '/follows', '/quotes']) {
    assert.deepEqual(second.request({ url }), first.request({ url }));
  }
  assert.deepEqual(playOut(second), playOut(first));
});

test('a finished lesson is replayed to the same debrief, skipped steps included', () => {
  const [first, second] = [open(planOf('stop-loss')), open(planOf('stop-loss'))];
  const result = playOut(first, (step, now) => step.id === 'second' && asTaught(step, now));
  Array.from(replay(second, asSent(first.save())));
  assert.deepEqual(resultOf(second), result);
});

test('a save that replays otherwise, or cannot be read, starts the room over and says so', async (t) => {
  t.mock.method(console, 'info', () => {});
  for (const save of [{ ticks: 5, moves: [], check: 'of another model' }, { ticks: 5 }]) {
    const sitting = await sit(withoutBots(WEEK), save);
    assert.deepEqual([sitting.saveWasLost, sitting.save().ticks], [true, 0]);
  }
});

test('speeds run from an hour a minute to a day in two seconds', () => {
  const minutesIn = (speed, ms) => {
    const player = createPlayer(open());
    player.setSpeed(speed);
    return player.pass(ms) * WEEK.tickMinutes;
  };
  const speeds = Object.keys(SPEEDS);
  assert.equal(minutesIn(speeds[0], 60_000), 60);
  assert.equal(minutesIn(speeds.at(-1), 2000), 300);
});

test('time stands while paused or held, but for the one quote that a market order needs', () => {
  const room = open();
  const player = createPlayer(room);
  player.hold();
  room.request(atMarket('buy', 'PTT', 100));
  assert.equal(player.pass(9000), 0);
  player.pause();
  player.release();
  assert.deepEqual([player.pass(9000), player.pass(9000)], [1, 0]);
  assert.equal(room.stage.situation().held.PTT, 100);
});

test('it pauses on the very tick that fires an order, and a skip stops at the next news', () => {
  const room = open();
  const player = createPlayer(room);
  const { market } = room.stage.world;
  room.request(atMarket('buy', 'DELTA', 1000));
  player.pass(0);
  assert.ok(player.isRunning());
  room.request(exitFor('DELTA', 1000, { trailPct: 1 }));
  player.pass(3_600_000);
  assert.deepEqual([player.isRunning(), player.stoppedFor.fill.at], [false, market.now()]);

  const { newsCount } = market.state;
  player.seek();
  player.pass(3_600_000);
  assert.deepEqual([player.isRunning(), player.stoppedFor.news.seq], [false, newsCount + 1]);
});

test('a sitting says what it stopped for, and shows the screens the same moment', async () => {
  const sitting = await sit(withoutBots(WEEK));
  const messages = [];
  sitting.link.listen((message) => messages.push(message));
  sitting.seek();
  sitting.pass(3_600_000);
  sitting.show();

  const { data } = await sitting.link.request({ url: '/news', params: { limit: 1 } });
  assert.deepEqual(sitting.view().stop, { headline: data.items[0].headline });
  assert.ok(messages.at(-1).changed.includes('News'));
  assert.equal(Date.parse(messages.at(-1).board.market.at), sitting.view().at);

  sitting.play();
  sitting.pass(60_000);
  sitting.show();
  assert.ok(messages.at(-1).changed.includes('Closes'), 'a new day renews the NAV chart');
});

test('each mood shows in a month', () => {
  const monthsOf = (mood) =>
    [0.1, 0.4, 0.7].map(
      (draw) =>
        playOut(open({ ...withoutBots(planFor(mood, 'month', draw)), tickMinutes: 150 })).index,
    );
  const swingOf = ({ percents }) =>
    mean(percents.slice(1).map((y, x) => Math.abs(y - percents[x])));
  assert.ok(monthsOf('rising').every(({ percent }) => percent > 0));
  assert.ok(monthsOf('falling').every(({ percent }) => percent < 0));
  assert.ok(mean(monthsOf('wild').map(swingOf)) > 1.5 * mean(monthsOf('calm').map(swingOf)));
});

test('the room refuses as the API does, in the user’s language, and has no account to change', async () => {
  const { link, save } = await sit(planOf('first-trade'), null, 'th');
  const { error } = await link.request(atMarket('buy', 'PTT', 150));
  assert.deepEqual([error.status, error.field], [400, 'qty']);
  assert.match(error.message, /[ก-ฮ].*100/);
  for (const [method, url] of [
    ['delete', '/account'],
    ['post', '/auth/password'],
    ['get', '/points'],
  ]) {
    assert.equal((await link.request({ method, url })).error.code, 'notInPractice');
  }
  assert.deepEqual(save().moves, []);
});
