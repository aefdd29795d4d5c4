import { createSlice } from '@reduxjs/toolkit';

export const sessionSlice = createSlice({
  name: 'session',
  // A token with no profile is an account that has not chosen its name yet.
  initialState: { ready: false, token: null, profile: null, expired: false },
  reducers: {
    tokenFound(state, { payload }) {
      state.token = payload;
    },
    sessionStarted: (_state, { payload: { token, profile } }) => ({
      ready: true,
      token,
      profile,
      expired: false,
    }),
    profileReceived(state, { payload }) {
      if (state.token) state.profile = payload;
    },
    sessionEnded: (_state, { payload }) => ({
      ready: true,
      token: null,
      profile: null,
      expired: payload?.expired ?? false,
    }),
  },
});

export const { tokenFound, sessionStarted, profileReceived, sessionEnded } = sessionSlice.actions;
