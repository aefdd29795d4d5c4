// Practice rooms are saved with the user's other preferences, on this device only.

import { LESSON_IDS } from '../rules/practice/progress';
import { setPreference } from './preferences';

const MOST_SAVES = 12;
const NONE = [];

/** `{id, day, days, at, over, ...the room's own save}`, the last played first. */
export const selectSaves = ({ preferences }) => preferences.practiceRooms ?? NONE;

const savesBut = (id, state) => selectSaves(state).filter((save) => save.id !== id);
const setSaves = (saves) => setPreference('practiceRooms', saves.slice(0, MOST_SAVES));

export const keepRoom = (save) => (dispatch, getState) =>
  dispatch(setSaves([save, ...savesBut(save.id, getState())]));

export const forgetRoom = (id) => (dispatch, getState) =>
  dispatch(setSaves(savesBut(id, getState())));

/** A finished lesson opens afresh. A finished free play opens on its result, to be compared. */
export const forgetFinishedLesson = (id) => (dispatch, getState) => {
  const isOver = selectSaves(getState()).some((save) => save.id === id && save.over);
  if (isOver && LESSON_IDS.includes(id)) dispatch(forgetRoom(id));
};
