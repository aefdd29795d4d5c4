import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import { connectionSlice } from './connection';
import { createEffects } from './effects';
import { liveSlice } from './live';
import { preferencesSlice } from './preferences';
import { createServerLink } from './serverLink';
import { sessionSlice } from './session';
import { toastSlice } from './toast';

const SLICES = [api, connectionSlice, liveSlice, preferencesSlice, sessionSlice, toastSlice];

/**
 * `link` is `{ request(request) → {data} or {error}, listen(onMessage) → stop }`. A store with a link
 * of its own, such as the practice room's, leaves the device's token and offline cache alone.
 */
export function createStore({ link, preloadedState } = {}) {
  const serverLink = link ? null : createServerLink();
  return configureStore({
    reducer: combineSlices(...SLICES),
    preloadedState,
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: link ?? serverLink },
        // These checks walk the whole state on each action, and prices change every second.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(createEffects(serverLink))
        .concat(api.middleware),
  });
}
