import { foldText, searchKeyOf, withoutInvisible } from './foldText.js';

export const NAME_MIN = 3;
export const NAME_MAX = 20;
export const BIO_MAX = 160;

// Control characters, half a surrogate pair, line breaks, and marks that reverse the text around.
const FORBIDDEN = /[\p{Cc}\p{Cs}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u;

// What the app shows in place of a name, in both languages.
const RESERVED = ['Deleted account', 'บัญชีที่ถูกลบ', 'A former Master', 'อดีตมาสเตอร์'].map(searchKeyOf);

export const cleanName = (text) => text.trim().normalize('NFC');

/** Two names clash when their keys are equal. */
export const nameKeyOf = foldText;

export const isReservedName = (name) => RESERVED.includes(searchKeyOf(name));

/** The code of what is wrong with a cleaned name, or null. */
export function nameProblem(name) {
  const { length } = [...withoutInvisible(name).replace(/\s+/g, ' ').trim()];
  const padding = [...name].length - length;
  if (FORBIDDEN.test(name) || (name && length === 0)) return 'displayNameCharacters';
  if (length < NAME_MIN || length > NAME_MAX) return 'displayNameLength';
  if (padding > NAME_MAX) return 'displayNameCharacters';
  return isReservedName(name) ? 'displayNameReserved' : null;
}
