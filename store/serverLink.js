import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import { ask, client, isUnanswered, serverAnswers } from '../services/client';
import { openLiveSocket } from '../services/liveSocket';
import { offlineCache } from '../services/offlineCache';
import { createChanges } from './changes';
import { answerLost, connectionLost, connectionRestored } from './connection';
import { sessionEnded } from './session';

const isRead = ({ method = 'get' }) => method.toLowerCase() === 'get';

function cacheKeyOf({ url, params, cache }) {
  if (cache === false) return null;
  return typeof cache === 'string' ? cache : client.getUri({ baseURL: '', url, params });
}

/** The store's way to the real server: requests, the socket, and what to do when they fail. */
export function createServerLink() {
  const changes = createChanges();
  const cacheKeys = new Map();
  let handover = null;
  let first = {};

  const sinceFirstUse = (token) =>
    (first = first.token === token ? first : { token, firstReadAt: Date.now() });

  /** A read that cannot reach the server is answered from the offline cache. */
  async function read(request, token, { dispatch, getState, queryCacheKey }) {
    const key = cacheKeyOf(request);
    const sameUser = () => getState().session.token === token;
    if (key) cacheKeys.set(queryCacheKey, key);
    sinceFirstUse(token);

    function fromCache(outcome) {
      const saved = offlineCache.read(key);
      const checkedAt = Date.now();
      // When an uncached poll is the first to fail, what is on screen was right until now.
      dispatch(connectionLost({ savedAt: key ? saved?.savedAt : checkedAt, checkedAt }));
      return saved ? { data: saved.data, meta: { cached: true } } : outcome;
    }

    // Known to be offline: do not make every screen wait out the timeout again.
    if (getState().connection.offline && offlineCache.read(key)) return fromCache();

    const outcome = await ask(request, token);
    if (request.signal?.aborted || !sameUser()) return outcome;
    if (outcome.data && key && token) offlineCache.write(key, outcome.data);
    if (!isUnanswered(outcome)) return outcome;
    const oneRouteFails = outcome.error.status === 500 && (await serverAnswers());
    return oneRouteFails ? outcome : fromCache(outcome);
  }

  async function change(request, token, { dispatch }) {
    const sending = changes.send(request, token, dispatch).then((outcome) => {
      if (outcome.data && request.whenDone) dispatch(request.whenDone(outcome.data));
      return outcome;
    });
    if (request.whenDone) handover = sending;
    const outcome = await sending;
    if (outcome.error?.status === 0) {
      dispatch(connectionLost({ checkedAt: Date.now() }));
      dispatch(answerLost());
    }
    return outcome;
  }

  async function request(sent, api) {
    const { dispatch, getState } = api;
    const { token } = getState().session;
    const outcome = await (isRead(sent) ? read : change)(sent, token, api);
    const reached = outcome.data && !outcome.meta?.cached;
    if (reached && getState().connection.offline) dispatch(connectionRestored());
    if (outcome.error?.status !== 401 || !token) return outcome;

    // This device may itself have just revoked the token, and not have heard back yet.
    await handover;
    await changes.settle(dispatch);
    const tokenNow = getState().session.token;
    if (tokenNow === token) dispatch(sessionEnded({ expired: true }));
    return tokenNow && tokenNow !== token ? request(sent, api) : outcome;
  }

  return {
    request,
    changes,
    listen: (onMessage, token) => openLiveSocket(onMessage, sinceFirstUse(token)),

    /** Saves an answer that the app has moved with prices, so that offline shows the last ones. */
    keep(query, data) {
      const key = cacheKeys.get(defaultSerializeQueryArgs(query));
      if (key && !data.pages) offlineCache.write(key, data);
    },
  };
}
