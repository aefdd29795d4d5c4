import i18n from '../services/i18n';
import { offlineCache } from '../services/offlineCache';
import { revocations } from '../services/revocations';
import { tokenStore } from '../services/tokenStore';
import { portfolioApi } from './portfolioApi';
import { loadPreferences, setPreference } from './preferences';
import { profileApi } from './profileApi';
import { sessionEnded, sessionStarted, tokenFound } from './session';

const STORAGE_PATIENCE_MS = 3000;

export const chooseLanguage = (language) => (dispatch, getState) => {
  if (language !== i18n.language) i18n.changeLanguage(language);
  if (language !== getState().preferences.language) dispatch(setPreference('language', language));
};

/** Untracked, so that no password is left in the store. Resolves with `{data}` or `{error}`. */
export const sendPassword = (endpoint, body) =>
  profileApi.endpoints[endpoint].initiate(body, { track: false });

export const fetchProfile = () =>
  profileApi.endpoints.getProfile.initiate(undefined, { subscribe: false, forceRefetch: true });

/** Storage that fails or hangs reads as empty, and holds up no launch. */
const orNothing = (reading) =>
  new Promise((resolve) => {
    const timer = setTimeout(resolve, STORAGE_PATIENCE_MS);
    reading.then(resolve, () => resolve()).finally(() => clearTimeout(timer));
  });

/** At launch. With a saved profile the app opens at once, with or without the server. */
export const restoreSession = () => async (dispatch, getState) => {
  const [token] = await Promise.all(
    [tokenStore.read(), offlineCache.load(), revocations.load(), dispatch(loadPreferences())].map(
      orNothing,
    ),
  );
  dispatch(chooseLanguage(getState().preferences.language ?? i18n.language));
  if (!token) return dispatch(sessionStarted({ token: null, profile: null }));

  dispatch(tokenFound(token));
  // Home's figures travel while the screens are being drawn.
  const figures = dispatch(
    portfolioApi.endpoints.getPortfolio.initiate(undefined, { subscribe: false }),
  );
  const saved = offlineCache.read('/profile');
  if (saved) return dispatch(sessionStarted({ token, profile: saved.data }));

  const [{ data, error }] = await Promise.all([dispatch(fetchProfile()), figures]);
  if (getState().session.ready) return undefined;
  const serverAnswered = data || (error.status >= 400 && error.status < 500);
  return dispatch(sessionStarted({ token: serverAnswered ? token : null, profile: data ?? null }));
};

/** Leaves at once. The server is told now, or as soon as it can be reached. */
export const endSession = () => (dispatch, getState) => {
  revocations.add(getState().session.token);
  dispatch(sessionEnded());
};
