// Numbers as people type or paste them. Each parser gives { value } or { code }, where the code
// names a text under `errors`. Digits are shifted as text, so no binary fraction creeps in.

const THAI_ZERO = 0x0e50;
const MOST_DIGITS = 15;

const POWERS = { k: 3, m: 6, b: 9, พัน: 3, หมื่น: 4, แสน: 5, ล้าน: 6 };
const NUMBER = /^([+-]?)([\d, ]*)(?:\.([\d,]*))? ?(k|m|b|พัน|หมื่น|แสน|ล้าน)?$/;
const PERCENT = /(%|เปอร์เซ็นต์)$/;
const TIMES = /^[x×*]|(x|×|\*|times|เท่า)$/;
const GROUPED = /^(\d*|[1-9]\d{0,2}((,\d{3})+|( \d{3})+))$/;

const normalise = (text) =>
  String(text ?? '')
    .normalize('NFKC')
    .replace(/[๐-๙]/g, (digit) => digit.charCodeAt(0) - THAI_ZERO)
    .replace(/[\u200b-\u200f\u2060\ufeff]/g, '')
    .replace(/[\u2212\u2013]/g, '-')
    .toLowerCase()
    .trim();

/** Reads `text`, less its `unit`, as a whole number of 10^-decimals. */
function parseScaled(text, { unit, decimals, fractionCode, signed = false }) {
  const typed = normalise(text);
  if (!typed) return { code: 'numberMissing' };

  const [, sign, whole, fraction = '', multiple] =
    NUMBER.exec(typed.replace(unit, '').trim()) ?? [];
  if (sign === undefined || !/\d/.test(whole + fraction)) return { code: 'numberUnreadable' };
  if (!GROUPED.test(whole.trim()) || fraction.includes(',')) {
    return { code: typed.includes(',') ? 'numberComma' : 'numberUnreadable' };
  }
  if (sign === '-' && !signed) return { code: 'numberNegative' };

  const shift = decimals + (POWERS[multiple] ?? 0);
  if (/[1-9]/.test(fraction.slice(shift))) return { code: fractionCode };

  const size = Number(whole.replace(/\D/g, '') + fraction.slice(0, shift).padEnd(shift, '0'));
  if (size >= 10 ** MOST_DIGITS) return { code: 'numberTooLarge' };
  return { value: sign === '-' ? 0 - size : size };
}

/** A whole number of shares: "1,000", "๑๐๐๐", "1,000.00", "2K". */
export const parseQuantity = (text) =>
  parseScaled(text, { unit: /(shares?|หุ้น)$/, decimals: 0, fractionCode: 'numberNotWhole' });

/** A day's volume is typed like a quantity, most often with a multiple: "1.2M", "5 แสน". */
export const parseVolume = parseQuantity;

/** Baht in, satang out: "฿35.50" is 3550. */
export const parseMoney = (text) =>
  parseScaled(text, {
    unit: /^(฿|thb)|(฿|thb|baht|บาท)$/,
    decimals: 2,
    fractionCode: 'numberTooPrecise',
  });

function parseHundredths(text, options) {
  const read = parseScaled(text, { decimals: 2, fractionCode: 'numberTooPrecise', ...options });
  return read.code ? read : { value: read.value / 100 };
}

/** A percentage with up to two decimals and an optional sign: "-2.5%" is -2.5. */
export const parsePercent = (text) => parseHundredths(text, { unit: PERCENT, signed: true });

/** How many times, with up to two decimals: "2x", "×1.5", "2 เท่า". */
export const parseTimes = (text) => parseHundredths(text, { unit: TIMES });

export const saysPercent = (text) => PERCENT.test(normalise(text));
export const saysTimes = (text) => TIMES.test(normalise(text));

/** 1 or -1 for the sign that was typed, and 0 for none. */
export const typedSign = (text) => ({ '+': 1, '-': -1 })[normalise(text)[0]] ?? 0;
