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
    connectionRestored: () => ONLINE,
  },
});

export const { connectionLost, connectionRestored } = connectionSlice.actions;
export const answerLost = createAction('connection/answerLost');
