import i18n from '../services/i18n';
import { offlineCache } from '../services/offlineCache';
import { tokenStore } from '../services/tokenStore';
import { loadPreferences, setPreference } from './preferences';
import { profileApi } from './profileApi';
import { sessionEnded, sessionStarted, tokenFound } from './session';

const { getProfile, signOut } = profileApi.endpoints;

export const chooseLanguage = (language) => (dispatch, getState) => {
  if (language !== i18n.language) i18n.changeLanguage(language);
  if (language !== getState().preferences.language) dispatch(setPreference('language', language));
};

/** Takes what signing in, signing up or resetting a password answered. */
export const startSession = (session) => (dispatch) => {
  dispatch(sessionStarted(session));
  return tokenStore.write(session.token);
};

/** Every older token stops working, so this device moves to the new one. */
export const changePassword = (passwords) => async (dispatch) => {
  const request = profileApi.endpoints.changePassword.initiate(passwords, { track: false });
  await dispatch(startSession(await dispatch(request).unwrap()));
};

/** At launch. With a saved profile the app opens at once, with or without the server. */
export const restoreSession = () => async (dispatch, getState) => {
  const [token] = await Promise.all([
    tokenStore.read(),
    offlineCache.load(),
    dispatch(loadPreferences()),
  ]);
  dispatch(chooseLanguage(getState().preferences.language ?? i18n.language));
  if (!token) return dispatch(sessionStarted({ token: null, profile: null }));

  const saved = offlineCache.read('/profile');
  if (saved) return dispatch(sessionStarted({ token, profile: saved.data }));

  dispatch(tokenFound(token));
  const { data, error } = await dispatch(getProfile.initiate(undefined, { subscribe: false }));
  if (getState().session.ready) return undefined;
  const serverAnswered = data || (error.status >= 400 && error.status < 500);
  return dispatch(sessionStarted({ token: serverAnswered ? token : null, profile: data ?? null }));
};

/** Signs out of this device even when the server cannot be told. */
export const endSession = () => async (dispatch, getState) => {
  if (!getState().connection.offline) await dispatch(signOut.initiate());
  dispatch(sessionEnded());
};
