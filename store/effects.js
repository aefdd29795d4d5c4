import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { serverAnswers } from '../services/client';
import { offlineCache } from '../services/offlineCache';
import { revocations } from '../services/revocations';
import { tokenStore } from '../services/tokenStore';
import { resetPageAddress } from '../services/webPage';
import { api } from './api';
import { answerLost, connectionLost, connectionRestored } from './connection';
import { ownerChanged, ownerDeleted, preferencesChanged, savePreferences } from './preferences';
import { profileApi } from './profileApi';
import { profileReceived, sessionEnded, sessionStarted } from './session';
import { chooseLanguage } from './sessionActions';

const PROBE_EVERY_MS = 2000;
const { getProfile, updateProfile } = profileApi.endpoints;

// The app goes on from memory, and at worst asks for a sign-in at the next launch.
const reportStorage = (error) => console.warn('The device’s storage is not available', error);

async function probeUntilOnline(_action, { delay, dispatch, getState }) {
  dispatch(api.internalActions.onOffline());
  while (getState().connection.offline) {
    await delay(PROBE_EVERY_MS);
    if (await serverAnswers({ patient: true })) dispatch(connectionRestored());
    else if (getState().connection.offline) dispatch(connectionLost({ checkedAt: Date.now() }));
  }
  dispatch(api.internalActions.onOnline());
}

/** Keeps at what the server has yet to hear or to answer. */
const finishOwed =
  (changes) =>
  async (_action, { cancelActiveListeners, delay, dispatch, getState }) => {
    cancelActiveListeners();
    const isOwed = () => revocations.areOwed() || changes.areOpen();
    while (isOwed() && !getState().connection.offline) {
      await Promise.all([revocations.send(), changes.settle(dispatch)]);
      if (isOwed()) await delay(PROBE_EVERY_MS);
    }
  };

function adoptProfile(_action, { dispatch, getState }) {
  const { session, preferences, connection } = getState();
  if (!session.profile) return;
  if (preferences.ownerId !== session.profile.id) dispatch(ownerChanged(session.profile.id));
  dispatch(chooseLanguage(session.profile.locale));
  if (!connection.offline) offlineCache.write('/profile', session.profile);
}

async function keepToken({ payload: { token } }, { getOriginalState }) {
  const { ready } = getOriginalState().session;
  if (token && ready) await tokenStore.write(token).catch(reportStorage);
}

const forgetUser =
  (changes) =>
  async ({ payload }, { dispatch }) => {
    if (!payload?.expired) resetPageAddress();
    if (payload?.deleted) dispatch(ownerDeleted());
    await Promise.all([tokenStore.clear().catch(reportStorage), offlineCache.clear()]);
    changes.forget();
    dispatch(api.util.resetApiState());
  };

function startDeviceEffects(startListening, { changes }) {
  startListening({
    predicate: (_action, now, before) => now.connection.offline && !before.connection.offline,
    effect: probeUntilOnline,
  });
  startListening({ matcher: isAnyOf(sessionStarted, profileReceived), effect: adoptProfile });
  startListening({ actionCreator: sessionStarted, effect: keepToken });
  startListening({ actionCreator: sessionEnded, effect: forgetUser(changes) });
  startListening({
    matcher: isAnyOf(answerLost, connectionRestored, sessionStarted, sessionEnded),
    effect: finishOwed(changes),
  });
  startListening({
    matcher: isAnyOf(preferencesChanged, ownerChanged, ownerDeleted),
    effect: (_action, { getState }) => savePreferences(getState().preferences).catch(reportStorage),
  });
}

/** What follows from a change of connection, profile or session, wherever it came from. */
export function createEffects(serverLink) {
  const { middleware, startListening } = createListenerMiddleware();
  startListening({
    matcher: isAnyOf(getProfile.matchFulfilled, updateProfile.matchFulfilled),
    effect: ({ payload }, { dispatch }) => dispatch(profileReceived(payload)),
  });
  if (serverLink) startDeviceEffects(startListening, serverLink);
  return middleware;
}
