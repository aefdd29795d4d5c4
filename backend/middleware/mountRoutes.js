import { Refusal } from '../../rules/refusal.js';
import { parseRequest } from '../../rules/requests/parseRequest.js';
import { ACCESS_LEVELS, bearerToken, checkAccess } from './access.js';
import { createIdempotency } from './idempotency.js';
import { jsonBody, limitShape } from './jsonBody.js';
import { localeOf } from './locale.js';
import { createRateLimits } from './rateLimits.js';
import { sendFile } from './sendFile.js';
import { sendJson } from './sendJson.js';

export const successStatusOf = (route) => route.status ?? (route.method === 'post' ? 201 : 200);

/** What a route's `handle` gets. The language is worked out only when read. */
class Call {
  #request;

  constructor(route, request) {
    this.#request = request;
    this.user = request.user;
    this.headers = request.headers;
    this.isSuspect = request.isSuspect;
    const params = route.params?.safeParse(request.params);
    if (params?.error) throw new Refusal('notFound', { status: 404 });
    this.params = params?.data ?? request.params;
    this.query = route.query && parseRequest(route.query, request.query);
    this.body = route.body && parseRequest(route.body, request.body);
  }

  get locale() {
    return localeOf(this.#request);
  }
}

const guard = (access, authenticate) => async (request, response, next) => {
  request.user = await authenticate(bearerToken(request));
  checkAccess(access, request.user);
  next();
};

const answer = (ctx, route, once) => async (request, response) => {
  const call = new Call(route, request);
  const work = async () => (await route.handle(ctx, call)) ?? { ok: true };
  const result = await (route.method === 'get' ? work() : once(route, request, work));
  if (route.answers) await sendFile(response, route.answers, result);
  else sendJson(request, response, successStatusOf(route), result);
};

const countParameters = ({ path }) => path.split(':').length;

/** Serves the route table: who is calling, how often, with what, and then the route's own work. */
export function mountRoutes(app, ctx, routes, { authenticate, receipts }) {
  const once = createIdempotency(receipts, ctx.log);
  const rateLimits = ctx.config.rateLimit && createRateLimits(ctx);
  const limiters = (names = []) => (rateLimits ? names.map((name) => rateLimits[name]) : []);

  // Fixed paths first, so that /alerts/history is never read as /alerts/:id.
  for (const route of routes.toSorted((a, b) => countParameters(a) - countParameters(b))) {
    if (!ACCESS_LEVELS.includes(route.access)) throw new Error(`${route.path} has no access level`);
    app[route.method](
      `/api${route.path}`,
      route.access === 'public' ? [] : [guard(route.access, authenticate), limiters(['account'])],
      route.body ? [jsonBody, limitShape] : [],
      limiters(route.limits),
      answer(ctx, route, once),
    );
  }
}
