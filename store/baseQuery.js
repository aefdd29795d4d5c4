/** A thunk that gives the store's link: to the server, or to the practice room's simulator. */
export const linkOf = (_dispatch, _getState, link) => link;

/**
 * Sends a request for RTK Query. Beside axios's fields, a request may have:
 * - `cache`: for a read, false to keep it out of the offline cache, or a key in place of the address
 * - `harmless`, `check`, `whenDone`: for a change, see ./changes.js
 */
export function baseQuery(args, api) {
  const request = typeof args === 'string' ? { url: args } : args;
  return api.dispatch(linkOf).request({ signal: api.signal, ...request }, api);
}
