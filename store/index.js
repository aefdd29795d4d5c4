import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import { connectionSlice } from './connection';
import { createEffects } from './effects';
import { preferencesSlice } from './preferences';
import { sessionSlice } from './session';
import { toastSlice } from './toast';

export const createStore = () =>
  configureStore({
    reducer: combineSlices(api, connectionSlice, preferencesSlice, sessionSlice, toastSlice),
    // The development checks walk the whole state on each action, and prices change every second.
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(createEffects())
        .concat(api.middleware),
  });
