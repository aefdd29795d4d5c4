import { createAction, createSlice } from '@reduxjs/toolkit';

const ONLINE = { offline: false, savedAt: null, checkedAt: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: ONLINE,
  reducers: {
    /** `savedAt` ends up as the age of the oldest saved answer that is on show. */
    connectionLost(state, { payload: { savedAt, checkedAt } }) {
      state.offline = true;
      state.checkedAt = checkedAt;
      if (savedAt) state.savedAt = Math.min(savedAt, state.savedAt ?? savedAt);
    },
    connectionRestored: (state) => ({ ...state, ...ONLINE }),
    /** What became of a request whose answer was lost: `{ key, message }`. */
    answerFound: (state, { payload }) => ({ ...state, found: payload }),
  },
});

export const { connectionLost, connectionRestored, answerFound } = connectionSlice.actions;
export const answerLost = createAction('connection/answerLost');
