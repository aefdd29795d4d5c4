import cors from 'cors';
import express from 'express';
import helmet from 'helmet';
import { Refusal } from '../../rules/refusal.js';
import { isDatabaseUp } from '../database/connection.js';
import { answerErrors } from './answerErrors.js';
import { mountRoutes } from './mountRoutes.js';
import { withOpenApi } from './openApi.js';
import { webApp } from './webApp.js';

// Upgrading requests would break the app on a classroom network, where it is served over HTTP.
const pageHeaders = helmet({
  contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
});

// No browser shows an alert poll as a page, and a page's headers would be half of its mobile data.
const dataHeaders = helmet.xContentTypeOptions();
const safeHeaders = (request, response, next) =>
  (request.url.startsWith('/api/alerts?') ? dataHeaders : pageHeaders)(request, response, next);

const isApi = ({ url }) => /^\/api(\/|\?|$)/i.test(url);

const requireReady = (ctx, isStoreUp) => (request, response, next) => {
  const ready = isStoreUp() && ctx.market.isReady();
  if (!ready && isApi(request)) throw new Refusal('unavailable', { status: 503 });
  next();
};

function notFound() {
  throw new Refusal('notFound', { status: 404 });
}

/** The API under /api, and the web app everywhere else. The stand-in passes its own parts. */
export function createHttpApp(ctx, routes, { authenticate, receipts, isStoreUp = isDatabaseUp }) {
  const { corsOrigins, trustProxy, webDir } = ctx.config;
  const app = express().disable('x-powered-by').set('trust proxy', trustProxy);
  app.use(safeHeaders);
  if (corsOrigins.length > 0) app.use(cors({ origin: corsOrigins, maxAge: 600 }));
  app.use(requireReady(ctx, isStoreUp));
  mountRoutes(app, ctx, withOpenApi(routes), { authenticate, receipts });
  return app.use('/api', notFound).use(webApp(webDir), notFound, answerErrors(ctx.log));
}
