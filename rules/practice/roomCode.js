// A free-play market is named by a code such as RM-7K3QD: its mood, its length, four characters
// that seed it, and one that catches a mistyped code, which would otherwise open another market.

export const MOODS = { C: 'calm', R: 'rising', F: 'falling', W: 'wild' };
export const LENGTHS = { W: 'week', M: 'month', Q: 'quarter', Y: 'year' };

// Without the letters that are mistaken for digits. The count is prime, which the check relies on.
const ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXY';
const READ_AS = { O: '0', I: '1', L: '1', Z: '2', U: 'V' };
const THAI_ZERO = 0x0e50;
const SEED_LENGTH = 4;

const letterOf = (names, name) => Object.keys(names).find((letter) => names[letter] === name);

function withCheck(body) {
  const sum = [...body].reduce((total, char, at) => total + (at + 1) * ALPHABET.indexOf(char), 0);
  return `${body.slice(0, 2)}-${body.slice(2)}${ALPHABET[sum % ALPHABET.length]}`;
}

/** `random` gives numbers from 0 up to 1. */
export function newRoomCode({ mood, length }, random) {
  const draw = () => ALPHABET[Math.floor(random() * ALPHABET.length)];
  const seed = Array.from({ length: SEED_LENGTH }, draw).join('');
  return withCheck(letterOf(MOODS, mood) + letterOf(LENGTHS, length) + seed);
}

/** `{code, mood, length}` from a code as someone types it or from a shared link, or else null. */
export function readRoomCode(typed) {
  const chars = (/practice\/([\w-]+)/i.exec(typed)?.[1] ?? typed)
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[๐-๙]/g, (digit) => digit.charCodeAt(0) - THAI_ZERO)
    .replace(/[OILZU]/g, (letter) => READ_AS[letter])
    .replace(/[^0-9A-Z]/g, '');
  const [mood, length] = [MOODS[chars[0]], LENGTHS[chars[1]]];
  if (!mood || !length || chars.length !== SEED_LENGTH + 3) return null;
  const code = withCheck(chars.slice(0, -1));
  return code.endsWith(chars.slice(-1)) ? { code, mood, length } : null;
}
