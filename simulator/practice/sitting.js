// A room as the app holds it: its player, its link, and a view of both for the bar and the coach.

import { headlineOf } from '../../rules/market/headlines.js';
import { createLink } from './link.js';
import { createPlayer, SPEEDS } from './player.js';
import { resultOf, scoreOf } from './result.js';
import { openRoom, replay } from './room.js';

const TICKS_A_BREATH = 200;

/** What the player paused for: a headline, or an order as the API shows it. */
function stopView(room, { fill, order, news }, locale) {
  if (news) return { headline: headlineOf(news, locale) };
  return { order: room.request({ url: `/orders/${fill?.orderId ?? order._id}` }, locale) };
}

function stepView({ plan, step, stage }) {
  const { id, screen, spots, speed, done } = step;
  const now = speed ? null : stage.situation();
  return {
    id,
    kind: (speed && 'stretch') || (done && 'task') || 'remark',
    number: plan.steps.indexOf(step) + 1,
    screen,
    spots,
    figures: step.figures?.(now),
    answer: step.answer?.(now),
  };
}

async function resumed(plan, save, { translate, breathe }) {
  const room = openRoom(plan, translate);
  try {
    for (const tick of replay(room, save)) if (tick % TICKS_A_BREATH === 0) await breathe();
    return room;
  } catch (error) {
    console.info('A saved practice room could not be resumed', error);
    return null;
  }
}

/** `breathe` lets the screen draw during a long replay. A resumed room waits to be started. */
export async function openSitting(plan, { save, translate, localeNow, breathe }) {
  const earlier = save && (await resumed(plan, save, { translate, breathe }));
  const room = earlier ?? openRoom(plan, translate);
  const player = createPlayer(room, { playing: !(earlier && room.step?.speed) });
  const link = createLink(room, { localeNow, onMove: show });
  const watchers = new Set();
  let view;

  function show() {
    const { stage, step } = room;
    view = {
      at: +stage.world.market.now(),
      day: room.day(),
      progress: step ? stage.ticks / stage.lastTick : 1,
      score: scoreOf(room),
      speed: player.speed,
      canRun: player.canRun(),
      running: player.isRunning(),
      stop: player.stoppedFor && stopView(room, player.stoppedFor, localeNow()),
      step: step && stepView(room),
      result: step ? null : (view?.result ?? resultOf(room)),
    };
    link.publish();
    watchers.forEach((watcher) => watcher());
  }

  const showing = (control) => (value) => {
    control(value);
    show();
  };

  show();
  return {
    plan,
    link,
    speeds: Object.keys(SPEEDS),
    saveWasLost: Boolean(save) && !earlier,
    save: room.save,
    pass: player.pass,
    isRunning: player.isRunning,
    isRushing: () => player.seeking || player.speed === 'jump',
    show,
    view: () => view,
    close: () => watchers.clear(),
    watch(watcher) {
      watchers.add(watcher);
      return () => watchers.delete(watcher);
    },
    ...Object.fromEntries(
      ['play', 'pause', 'seek', 'setSpeed', 'goOn', 'hold', 'release'].map((name) => [
        name,
        showing(player[name]),
      ]),
    ),
  };
}
