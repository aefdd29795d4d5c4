// Format characters, variation selectors and the fillers that draw nothing.
const INVISIBLE =
  /[\u00ad\u061c\u115f\u1160\u200b-\u200f\u202a-\u202e\u2060-\u206f\u2800\u3164\ufeff\uffa0]|\u034f|[\u17b4\u17b5]|[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{e0000}-\u{e0fff}]|\p{Cf}/gu;

// The vowels and tone marks above and below one Thai letter. They draw the same in any order.
const THAI_MARKS = /[\u0e31\u0e34-\u0e3a\u0e47-\u0e4e]{2,}/g;
// NFKC splits sara am (ำ) into a circle and sara aa (า). Its tone mark may be keyed after both.
const TONE_AFTER_SARA_AA = /\u0e32([\u0e48-\u0e4b]+)/g;

const foldThai = (text) =>
  text
    .replace(/\u0e40\u0e40/g, '\u0e41') // เ twice for แ
    .replace(/\u0e45/g, '\u0e32') // ๅ for า
    .replace(TONE_AFTER_SARA_AA, '$1\u0e32')
    .replace(THAI_MARKS, (marks) => [...new Set(marks)].sort().join(''));

// Upper then lower case folds "ß" and "ς" too.
const foldCase = (text) => text.toLowerCase().toUpperCase().toLowerCase();

export const withoutInvisible = (text) => text.replace(INVISIBLE, '');

/** One spelling for all the ways to key what reads as the same text. It is for comparing, not for showing. */
export const foldText = (text) =>
  foldThai(foldCase(withoutInvisible(text).normalize('NFKC')).normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim();

/** For both sides of a search. Thai is written with or without spaces between words. */
export const searchKeyOf = (text) => foldText(text).replace(/ /g, '');

/** Whether a search for `typed` finds `text`. An empty search finds everything. */
export const matchesSearch = (text, typed) => searchKeyOf(text).includes(searchKeyOf(typed));

/** The same search as a pattern, for text that is stored folded, such as a profile's `nameKey`. */
export const searchPatternOf = (typed) =>
  new RegExp(
    [...searchKeyOf(typed)]
      .map((letter) => letter.replace(/[\\^$.*+?()[\]{}|\0]/, escape))
      .join(' ?'),
  );

function escape(character) {
  return `\\x${character.charCodeAt(0).toString(16).padStart(2, '0')}`;
}
