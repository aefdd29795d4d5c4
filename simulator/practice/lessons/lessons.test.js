import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { translate } from '../../../backend/services/translate.js';
import { LOCALES } from '../../../locales/index.js';
import { createPlayer } from '../player.js';
import { openRoom } from '../room.js';
import { atMarket, exitFor, placing } from '../teaching.js';
import { asTaught, playOut } from '../testing.js';
import LESSONS from './index.js';

const SECONDS_A_TASK = 20;
const open = (id) =>
  openRoom(
    LESSONS.find((lesson) => lesson.id === id),
    translate,
  );
const keysOf = ({ points }) => points.map(([key]) => key);
const gainOf = ({ traders }, who) => traders.find(({ name }) => name === who).gain;

/** Sends each step's one request, and skips what is left of it. */
const once = (requests) => (step, now) => {
  const { [step.id]: request, ...rest } = requests;
  requests = rest;
  return request?.(now, step);
};

function assertWritten(lesson, section, key, figures = {}) {
  for (const locale of LOCALES) {
    const text = lesson.texts[locale][section][key];
    assert.ok(text, `${locale} ${section}.${key}`);
    for (const [, name] of text.matchAll(/{{(\w+)}}/g)) {
      const figure = figures[name];
      assert.ok(typeof figure === 'string' || Number.isFinite(figure?.[1]), `${key}: ${name}`);
    }
    for (const [, label] of text.matchAll(/\$t\(([\w.]+)\)/g)) {
      assert.notEqual(translate(locale, label), label, 'a prompt names a control that is gone');
    }
  }
}

// What each lesson's texts take for granted about its market.
const STORIES = {
  'first-trade': (well) => assert.deepEqual(keysOf(well), ['made', 'small', 'large']),
  'limit-order': (well) => assert.ok(gainOf(well, 'you') > Math.max(0, gainOf(well, 'atOnce'))),
  'stop-loss'({ points: [[, slide], [, gap]] }) {
    assert.ok(slide.sold[1] / slide.stop[1] > 0.995);
    assert.ok(gap.sold[1] / gap.stop[1] < 0.95);
  },
  'trailing-stop'(well) {
    assert.ok(gainOf(well, 'you') > 20_000);
    assert.ok(gainOf(well, 'fixed') < gainOf(well, 'you') / 4);
  },
  breakout(well) {
    assert.deepEqual(keysOf(well), ['both', 'avoided', 'caught']);
    assert.ok(gainOf(well, 'you') > Math.max(0, gainOf(well, 'priceOnly')));
  },
  'results-and-xd'(well, idle) {
    assert.deepEqual(keysOf(well), ['trimmed', 'kept', 'paid']);
    assert.deepEqual(keysOf(idle), ['gambled', 'tripped', 'paid']);
    assert.ok(
      gainOf(well, 'you') < gainOf(well, 'idle'),
      'the good decision passes, though unlucky',
    );
  },
  crash: (well) =>
    assert.ok(gainOf(well, 'idle') < 2 * gainOf(well, 'you') && gainOf(well, 'you') < 0),
  'luck-or-skill'(well, idle, opening) {
    const [lucky, skilled] = opening;
    assert.ok(
      lucky.returnPct > skilled.returnPct && lucky.skillScore < 90 && skilled.skillScore >= 90,
    );
    assert.ok(gainOf(well, 'skilled') > 0 && gainOf(well, 'lucky') < 0);
  },
};

for (const lesson of LESSONS) {
  describe(lesson.id, () => {
    test('played well it is passed, and doing nothing gives another debrief', () => {
      const room = open(lesson.id);
      const ranking = room.request({ url: '/masters' }).items;
      const well = playOut(room, (step, now) => {
        const prompts = [step.id, `${step.id}Ticket`].filter((key) => lesson.texts.en.steps[key]);
        prompts.forEach((key) => assertWritten(lesson, 'steps', key, step.figures?.(now)));
        return asTaught(step, now);
      });
      const idle = playOut(open(lesson.id));

      assert.deepEqual([well.passed, idle.passed], [true, false]);
      assert.notDeepEqual(keysOf(well), keysOf(idle));
      assert.equal(gainOf(idle, 'you'), gainOf(well, 'idle'));
      STORIES[lesson.id](well, idle, ranking);
      for (const point of [...well.points, ...idle.points])
        assertWritten(lesson, 'points', ...point);
    });

    test('it has the same texts in both languages', () => {
      const shapeOf = (texts) =>
        JSON.stringify(texts, (key, text) =>
          typeof text === 'string' ? [...new Set(text.match(/{{\w+/g))].sort().join() : text,
        );
      assert.equal(shapeOf(lesson.texts.th), shapeOf(lesson.texts.en));
      assert.deepEqual(
        lesson.steps.filter(({ id }) => !lesson.texts.en.steps[id]),
        [],
      );
    });

    test('at its own speeds it fits the minutes that it promises', () => {
      const room = open(lesson.id);
      const player = createPlayer(room);
      let seconds = 0;
      while (room.step) {
        seconds += room.step.speed ? 1 : SECONDS_A_TASK;
        if (room.step.answer) room.request(room.step.answer(room.stage.situation()));
        else if (!room.step.speed) player.goOn();
        player.play();
        player.pass(1000);
      }
      assert.ok(seconds <= lesson.minutes * 60 && lesson.minutes < 5, `${seconds} s`);
    });
  });
}

test('a debrief judges what the user really did', () => {
  const bid = (pct) => (now) =>
    placing({
      symbol: 'AOT',
      side: 'buy',
      type: 'limit',
      qty: 100,
      limitPrice: Math.round(now.prices.AOT * pct) / 100,
    });
  const onPriceAlone = (now, step) => {
    const { condVolumeMin, condJoin, ...order } = step.answer(now).data;
    return placing(order);
  };
  const ways = [
    [
      'first-trade',
      { small: () => atMarket('buy', 'CPALL', 100) },
      ['made', 'small', 'onlySmall', 'unsold'],
    ],
    ['limit-order', { bid: bid(0.8) }, ['tooFar', 'unfilled']],
    ['limit-order', { bid: bid(1.02) }, ['above']],
    ['limit-order', { bid: () => atMarket('buy', 'AOT', 100) }, ['noLimit']],
    [
      'stop-loss',
      {
        first: () => exitFor('GULF', 100, { stopLoss: 63 }),
        second: () => atMarket('sell', 'TOP', 3000),
      },
      ['partly', 'soldFirst', 'saved'],
    ],
    [
      'stop-loss',
      {
        first: () => exitFor('GULF', 3000, { stopLoss: 1 }),
        second: () => exitFor('TOP', 3000, { trailPct: 3 }),
      },
      ['unsold', 'gapped', 'saved'],
    ],
    [
      'trailing-stop',
      { trail: () => exitFor('DELTA', 1000, { trailPct: 1 }) },
      ['tight', 'sold', 'path'],
    ],
    [
      'trailing-stop',
      { trail: () => exitFor('DELTA', 1000, { stopLoss: 250 }) },
      ['fixed', 'path'],
    ],
    ['breakout', { first: onPriceAlone, second: onPriceAlone }, ['notBoth', 'chased', 'caught']],
    ['crash', { sell: () => atMarket('sell', 'IVL', 44_000) }, ['held', 'inCash', 'fell', 'lost']],
  ];
  for (const [id, requests, points] of ways) {
    const room = open(id);
    const result = playOut(room, once(requests));
    assert.deepEqual([id, result.passed, keysOf(result)], [id, false, points]);
    for (const point of result.points) assertWritten(room.plan, 'points', ...point);
  }
});
