import { client, describeFailure, send } from '../services/client';
import { offlineCache } from '../services/offlineCache';
import { connectionLost, connectionRestored } from './connection';
import { sessionEnded } from './session';

function cacheKeyOf({ method = 'get', url, params }, cache) {
  if (method.toLowerCase() !== 'get' || cache === false) return null;
  return cache ?? client.getUri({ baseURL: '', url, params });
}

/**
 * Sends a request for RTK Query. A read that cannot reach the server is answered from the offline
 * cache; `cache` on the request is `false` to opt out, or a key to use in place of the address.
 */
export async function baseQuery(args, { dispatch, getState, signal }) {
  const { cache, ...request } = typeof args === 'string' ? { url: args } : args;
  const key = cacheKeyOf(request, cache);
  const { token } = getState().session;
  const sameUser = () => getState().session.token === token;

  function fromCache(error) {
    const saved = offlineCache.read(key);
    dispatch(connectionLost({ savedAt: saved?.savedAt, checkedAt: Date.now() }));
    return saved ? { data: saved.data, meta: { cached: true } } : { error };
  }

  // Known to be offline: do not make every screen wait out the timeout again.
  if (getState().connection.offline && offlineCache.read(key)) return fromCache();

  try {
    const { data } = await send({ signal, ...request }, token);
    if (key && token && sameUser()) offlineCache.write(key, data);
    if (getState().connection.offline) dispatch(connectionRestored());
    return { data };
  } catch (failure) {
    const error = describeFailure(failure);
    if (failure.code === 'ERR_CANCELED' || !sameUser()) return { error };
    if (error.status === 401 && token) dispatch(sessionEnded({ expired: true }));
    const unreachable = error.code === 'offline' || (key && error.status === 503);
    return unreachable ? fromCache(error) : { error };
  }
}
