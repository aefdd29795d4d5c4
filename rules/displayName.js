export const NAME_MIN = 3;
export const NAME_MAX = 20;

// Format characters, variation selectors and the fillers that draw nothing.
const INVISIBLE =
  /[\u00ad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]|\u034f|[\u17b4\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{e0000}-\u{e0fff}]|\p{Cf}/gu;
// Control characters, half a surrogate pair, line breaks, and marks that reverse the text around.
const FORBIDDEN = /[\p{Cc}\p{Cs}\u2028\u2029\u202a-\u202e\u2066-\u2069]/u;

export const cleanName = (text) => text.trim().normalize('NFC');

/** Two names clash when their keys are equal. Upper then lower case folds "ß" and "ς" too. */
export const nameKeyOf = (name) =>
  name
    .replace(INVISIBLE, '')
    .normalize('NFKC')
    .toLowerCase()
    .toUpperCase()
    .toLowerCase()
    .normalize('NFKC')
    .trim();

/** The code of what is wrong with a cleaned name, or null. */
export function nameProblem(name) {
  const { length } = [...name];
  if (length < NAME_MIN || length > NAME_MAX) return 'displayNameLength';
  return FORBIDDEN.test(name) || !nameKeyOf(name) ? 'displayNameCharacters' : null;
}
