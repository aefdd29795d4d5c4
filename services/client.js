import { create } from 'axios';
import { API_ADDRESS } from './apiAddress';
import i18n from './i18n';

export const TIMEOUT_MS = 10_000;

export const client = create({ baseURL: API_ADDRESS, timeout: TIMEOUT_MS });

export function send({ headers, ...request }, token) {
  const identity = token && { Authorization: `Bearer ${token}` };
  return client.request({
    ...request,
    headers: { 'Accept-Language': i18n.language, ...identity, ...headers },
  });
}

/** A failed request as plain data, with a message to show. */
export function describeFailure({ response }) {
  if (response?.data?.code) return { status: response.status, ...response.data };
  if (response && response.status < 502) {
    return { status: response.status, code: 'unexpected', message: i18n.t('common.unexpected') };
  }
  return { status: 0, code: 'offline', message: i18n.t('common.unreachable') };
}
