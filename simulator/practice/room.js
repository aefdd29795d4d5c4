// A room is a plan, a lesson's or free play's, played step by step. A step is one of:
//   a task     `done(now, before)` says when; the clock waits, and it can be skipped
//   a stretch  the market runs at `speed` up to `until`, or to the end
//   a remark   neither; the clock waits until it has been read
// Any of them is left out unless its `when(now)` holds.
// All that is saved is what the user did and on which tick. Resuming plays that again.

import { openStage } from './stage.js';
import { tickAt, ticksADay } from './timetable.js';

// Reading the feed changes no result, and a year of it would fill the save.
const isWorthKeeping = ({ method = 'get', url }) => method !== 'get' && url !== '/alerts/read';

export function openRoom(plan, translate) {
  const stage = openStage(plan, translate);
  const moves = [];
  let stepIndex = 0;

  function endStep() {
    room.before = room.after[room.step.id] = stage.situation();
    room.step = plan.steps[(stepIndex += 1)];
    if (!room.step) stage.close();
  }

  function isFinished({ when, done, until }) {
    if (stage.ticks >= stage.lastTick || when?.(room.before) === false) return true;
    if (until) return stage.ticks >= tickAt(plan, until);
    return Boolean(done?.(stage.situation(), room.before));
  }

  function catchUp() {
    while (room.step && isFinished(room.step)) endStep();
  }

  const room = {
    plan,
    stage,
    /** Undefined once the room is over. */
    step: plan.steps[0],
    /** The user's situation at the start, as this step began, and as each step ended. */
    start: stage.situation(),
    before: stage.situation(),
    after: {},
    day: () => Math.floor(stage.ticks / ticksADay(plan)) + 1,

    /** Answers as the API would, or throws its Refusal. */
    request(request, locale) {
      const answer = stage.request(request, locale);
      if (isWorthKeeping(request)) {
        const { method, url, params, data } = request;
        moves.push({ tick: stage.ticks, request: { method, url, params, data } });
        catchUp();
      }
      return answer;
    },

    /** Leaves a remark behind, or skips a task. */
    goOn() {
      moves.push({ tick: stage.ticks });
      endStep();
      catchUp();
    },

    /** Returns the user's fills. */
    tick() {
      const fills = stage.tick();
      catchUp();
      return fills;
    },

    save: () => ({ ticks: stage.ticks, moves: [...moves], check: checkOf(room) }),
  };
  return room;
}

const checkOf = ({ stage }) => `${stage.situation().nav} ${stage.world.market.state.index.last}`;

/**
 * Plays a save again in a new room, yielding each tick's number so that the caller can take a breath.
 * Throws if it comes out otherwise than it did, as it may after the market's model has changed.
 */
export function* replay(room, { ticks, moves, check }) {
  function* runTo(tick) {
    while (room.step && room.stage.ticks < tick) {
      room.tick();
      yield room.stage.ticks;
    }
  }
  for (const { tick, request } of moves) {
    yield* runTo(tick);
    if (request) room.request(request);
    else room.goOn();
  }
  yield* runTo(ticks);
  if (checkOf(room) !== check) throw new Error('This save is of another version of the room');
}
