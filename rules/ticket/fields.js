// The ticket's typed fields. A price may also be typed as a percentage, and a volume as a multiple of
// the usual: with its unit in the text, or with the field switched to that unit (`form.relative`).

import { BOARD_LOT } from '../fees.js';
import { bahtText, countText } from '../money.js';
import * as typed from '../typedInput.js';
import { percentAway, priceAway } from './prices.js';

const MOST_PERCENT = 1000;
const twoDecimals = (value) => String(Number(value.toFixed(2)));

/** `lean(form)` is the way that a percentage without a sign goes: 1 up, -1 down. */
const priceThatLeans = (lean) => ({
  parse: typed.parseMoney,
  print: bahtText,
  relative: {
    isNamedIn: typed.saysPercent,
    read(text, base, form) {
      const { value, code } = typed.parsePercent(text);
      if (code) return { code };
      const percent = Math.abs(value) * (typed.typedSign(text) || lean(form));
      if (percent <= -100 || percent > MOST_PERCENT) return { code: 'numberTooLarge' };
      return { value: priceAway(base, percent) };
    },
    print(price, base, form) {
      const percent = percentAway(base, price);
      const sign = percent * lean(form) >= 0 ? '' : percent > 0 ? '+' : '-';
      return sign + twoDecimals(Math.abs(percent));
    },
  },
});

const VOLUME = {
  parse: typed.parseVolume,
  // Nine digits do not fit the field, and a round volume is the same number in millions.
  print: (volume) => (volume >= 1e6 && volume % 1e4 === 0 ? `${volume / 1e6}M` : countText(volume)),
  relative: {
    isNamedIn: typed.saysTimes,
    read(text, usual) {
      const { value, code } = typed.parseTimes(text);
      if (code) return { code };
      if (!usual) return { code: 'usualVolumeUnknown' };
      return { value: Math.ceil((Math.round(value * 100) * usual) / 100 / BOARD_LOT) * BOARD_LOT };
    },
    print: (volume, usual) => twoDecimals(volume / usual),
  },
};

// A plain limit asks for a better price than now. The limit of a stop allows a worse one.
const limitLean = ({ side, type }) => ((side === 'buy') === (type === 'limit') ? -1 : 1);

export const TYPED_FIELDS = {
  qty: { parse: typed.parseQuantity, print: countText },
  risk: { parse: typed.parseMoney, print: (risk) => bahtText(risk).replace(/\.00$/, '') },
  limitPrice: priceThatLeans(limitLean),
  condPrice: priceThatLeans((form) => (form.condPriceOp === 'lte' ? -1 : 1)),
  condVolumeMin: VOLUME,
  takeProfit: priceThatLeans(() => 1),
  stopLoss: priceThatLeans(() => -1),
  trailPct: { parse: parseTrail, print: String },
};

/** A trail is a fall, so "-5%" and "5%" mean the same. */
function parseTrail(text) {
  const read = typed.parsePercent(text);
  return read.code ? read : { value: Math.abs(read.value) };
}

export const printField = (field, value) => (value == null ? '' : TYPED_FIELDS[field].print(value));

export const isRelative = (form, field) =>
  Boolean(form.relative?.[field] || TYPED_FIELDS[field].relative?.isNamedIn(form[field]));

/** { value } or { code }. `base` is the price or volume that a relative text is measured from. */
export const readField = (form, field, base) =>
  isRelative(form, field)
    ? TYPED_FIELDS[field].relative.read(form[field], base, form)
    : TYPED_FIELDS[field].parse(form[field]);

/** The changes to a form that put these plain values in their fields. */
export function fillIn(form, values) {
  const changes = { relative: { ...form.relative } };
  for (const [field, value] of Object.entries(values)) {
    changes[field] = printField(field, value);
    delete changes.relative[field];
  }
  return changes;
}
