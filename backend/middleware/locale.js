import { LOCALES } from '../../locales/index.js';

/** The language of Accept-Language, else the profile's, else English. */
export function localeOf(request) {
  const header = request.headers['accept-language'];
  // The app sends a bare code, which needs no negotiation.
  if (LOCALES.includes(header)) return header;
  const accepted = header ? request.acceptsLanguages() : [];
  const asked = accepted.map((tag) => tag.split('-')[0].toLowerCase());
  return asked.find((code) => LOCALES.includes(code)) ?? request.user?.locale ?? 'en';
}
