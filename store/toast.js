import { createSlice, nanoid } from '@reduxjs/toolkit';

export const toastSlice = createSlice({
  name: 'toast',
  initialState: null,
  reducers: {
    toastShown: {
      prepare: (text, tone) => ({ payload: { id: nanoid(), text, tone } }),
      reducer: (_state, { payload }) => payload,
    },
    toastHidden: () => null,
  },
});

export const { toastShown, toastHidden } = toastSlice.actions;
