import { Refusal } from '../../rules/refusal.js';
import { isDatabaseAway } from '../database/connection.js';
import { databaseTrouble } from '../database/trouble.js';
import { translate } from '../services/translate.js';
import { localeOf } from './locale.js';
import { sendJson } from './sendJson.js';

function asRefusal(error) {
  if (error instanceof Refusal) return error;
  if (isDatabaseAway(error)) return new Refusal('unavailable', { status: 503 });
  // Express marks what it cannot read itself, such as a badly escaped path.
  if (error.status >= 400 && error.status < 500) {
    return new Refusal(error.status === 404 ? 'notFound' : 'requestInvalid', error);
  }
  return new Refusal('serverFault', { status: 500 });
}

/** Answers every error as `{code, message, field?}`, in the caller's language. */
export const answerErrors = (log) => (error, request, response, next) => {
  if (response.headersSent) return next(error);
  const { status, code, field, params, details } = asRefusal(error);
  if (status === 500) {
    log.error({ err: error, method: request.method, route: request.route?.path }, 'Request failed');
  }
  if (status === 503) response.setHeader('Retry-After', 1);
  const message = translate(localeOf(request), `errors.${code}`, {
    context: databaseTrouble(),
    ...params,
  });
  return sendJson(request, response, status, { code, message, field, ...details });
};
