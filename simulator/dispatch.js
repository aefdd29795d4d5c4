// What Express does for the stand-in, for a world with no HTTP: finds the route and reads the input.

import { Refusal } from '../rules/refusal.js';
import { parseRequest } from '../rules/requests/parseRequest.js';
import ROUTES from './routes.js';

const MATCHERS = Object.entries(ROUTES)
  .map(([key, schemas]) => ({
    key,
    schemas,
    names: key.match(/:\w+/g)?.map((name) => name.slice(1)) ?? [],
    pattern: RegExp(`^${key.replace(/:\w+/g, '([^/]+)')}$`),
  }))
  // Fixed paths first, so that /alerts/history is never read as /alerts/:id.
  .sort((a, b) => a.names.length - b.names.length);

/** As it would come out at the other end of a wire: dates as text, and nothing shared. */
export const asSent = (value) => JSON.parse(JSON.stringify(value));

function queryOf(search, params = {}) {
  const given = Object.entries(params).filter(([, value]) => value != null);
  return Object.fromEntries([
    ...new URLSearchParams(search),
    ...given.map(([name, value]) => [name, String(value)]),
  ]);
}

/** `dispatch(userId, {method, url, params, data}, locale)` gives the answer, or throws a Refusal. */
export function createDispatcher(world) {
  const handlers = Object.assign({}, ...world.parts.map((part) => part.handlers));

  return function dispatch(id, { method = 'get', url, params, data = {} }, locale = 'en') {
    const [path, search] = url.split('?');
    const asked = `${method} ${path}`;
    const route = MATCHERS.find(({ pattern }) => pattern.test(asked));
    if (!route) throw new Refusal('notInPractice', { status: 404 });

    const { key, schemas, names, pattern } = route;
    const values = pattern.exec(asked).slice(1).map(decodeURIComponent);
    const inPath = schemas.params?.safeParse(
      Object.fromEntries(names.map((name, at) => [name, values[at]])),
    );
    if (inPath?.error) throw new Refusal('notFound', { status: 404 });

    return handlers[key](world, {
      user: { ...world.profiles.get(id), id },
      headers: {},
      params: inPath?.data,
      query: schemas.query && parseRequest(schemas.query, queryOf(search, params)),
      body: schemas.body && parseRequest(schemas.body, asSent(data)),
      locale,
      translate: (textKey, textParams) => world.translate(locale, textKey, textParams),
    });
  };
}
