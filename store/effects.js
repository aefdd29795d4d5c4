import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { send } from '../services/client';
import { offlineCache } from '../services/offlineCache';
import { tokenStore } from '../services/tokenStore';
import { resetPageAddress } from '../services/webPage';
import { api } from './api';
import { connectionLost, connectionRestored } from './connection';
import { portfolioApi } from './portfolioApi';
import { forgetPreferences } from './preferences';
import { profileApi } from './profileApi';
import { profileReceived, sessionEnded, sessionStarted } from './session';
import { chooseLanguage } from './sessionActions';

const PROBE_EVERY_MS = 2000;
const { getProfile, createProfile, updateProfile } = profileApi.endpoints;
const selectPortfolio = portfolioApi.endpoints.getPortfolio.select();

const serverAnswers = () =>
  send({ url: '/health' }).then(
    () => true,
    () => false,
  );

async function probeUntilOnline(_action, { delay, dispatch, getState }) {
  dispatch(api.internalActions.onOffline());
  while (getState().connection.offline) {
    await delay(PROBE_EVERY_MS);
    if (await serverAnswers()) dispatch(connectionRestored());
    else if (getState().connection.offline) dispatch(connectionLost({ checkedAt: Date.now() }));
  }
  dispatch(api.internalActions.onOnline());
}

function adoptProfile(_action, { dispatch, getState }) {
  const { profile } = getState().session;
  if (!profile) return;
  dispatch(chooseLanguage(profile.locale));
  if (!getState().connection.offline) offlineCache.write('/profile', profile);
}

const fillsIn = (state) => selectPortfolio(state).data?.fills;

/** A fill also changes points and orders, which are polled less often than the portfolio. */
const sawFill = (_action, now, before) => fillsIn(now) > fillsIn(before);

async function forgetUser({ payload }, { dispatch }) {
  if (!payload?.expired) resetPageAddress();
  await Promise.all([tokenStore.clear(), offlineCache.clear(), dispatch(forgetPreferences())]);
  dispatch(api.util.resetApiState());
}

/** What follows from a change of connection, profile or session, wherever it came from. */
export function createEffects() {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    predicate: (_action, now, before) => now.connection.offline && !before.connection.offline,
    effect: probeUntilOnline,
  });
  startListening({
    matcher: isAnyOf(
      getProfile.matchFulfilled,
      createProfile.matchFulfilled,
      updateProfile.matchFulfilled,
    ),
    effect: ({ payload }, { dispatch }) => dispatch(profileReceived(payload)),
  });
  startListening({ matcher: isAnyOf(sessionStarted, profileReceived), effect: adoptProfile });
  startListening({
    predicate: sawFill,
    effect: (_action, { dispatch }) => dispatch(api.util.invalidateTags(['Points', 'Orders'])),
  });
  startListening({ actionCreator: sessionEnded, effect: forgetUser });
  return middleware;
}
