// All that the app takes from the simulator. It is fetched when the practice room is first opened.

import { readRoomCode } from '../../rules/practice/roomCode.js';
import { freePlay } from './freePlay.js';
import LESSONS from './lessons/index.js';

export { LESSONS };
export { openSitting } from './sitting.js';

/** The plan for a lesson's id or a free-play code, or null. */
export function planOf(id) {
  const lesson = LESSONS.find((candidate) => candidate.id === id);
  const code = readRoomCode(id);
  return lesson ?? (code && freePlay(code));
}
