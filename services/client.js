import { create } from 'axios';
import { API_ADDRESS } from './apiAddress';
import i18n from './i18n';

export const TIMEOUT_MS = 10_000;
const PROBE_TIMEOUT_MS = 3000;

const UNANSWERED = ['offline', 'unexpected', 'serverFault', 'unavailable'];

export const client = create({ baseURL: API_ADDRESS, timeout: TIMEOUT_MS });

/** A Wi-Fi login page, for one, answers every address with a 200 of its own. */
const isOurs = ({ data, headers }) =>
  (typeof data === 'object' && data !== null) || /^text\/csv/.test(headers['content-type']);

function describeFailure(response) {
  if (response?.data?.code) return { status: response.status, ...response.data };
  if (response?.status === 500) {
    return { status: 500, code: 'unexpected', message: i18n.t('common.unexpected') };
  }
  return { status: 0, code: 'offline', message: i18n.t('common.unreachable') };
}

/** Resolves with `{data}`, or with `{error}` that has a message to show. Status 0 is no answer. */
export async function ask({ headers, ...request }, token) {
  const identity = token && { Authorization: `Bearer ${token}` };
  try {
    const response = await client.request({
      ...request,
      headers: { 'Accept-Language': i18n.language, ...identity, ...headers },
    });
    return isOurs(response) ? { data: response.data } : { error: describeFailure() };
  } catch ({ response }) {
    return { error: describeFailure(response) };
  }
}

/** No answer came, or one that says only that the server is in trouble. */
export const isUnanswered = ({ error }) => UNANSWERED.includes(error?.code);

/** Health is also 503 while no engine ticks. The server then still answers all else. */
export async function serverAnswers({ patient } = {}) {
  const timeout = Math.min(client.defaults.timeout, patient ? TIMEOUT_MS : PROBE_TIMEOUT_MS);
  return !isUnanswered(await ask({ url: '/health', timeout }));
}
