// An order has three shapes on the ticket: the `form` holds text as typed, the `draft` is what the
// rules check (satang), and `terms` are what the API speaks (baht).

import { BOARD_LOT } from '../fees.js';
import { bahtText, countText, toBaht, toSatang } from '../money.js';
import { hasExitPrices, isExit, isTrailing } from '../orders/conditions.js';
import { PRICE_FIELDS, TERMS } from '../orders/validation.js';
import { parseMoney, parsePercent, parseQuantity, parseVolume } from '../typedInput.js';

const MONEY = { parse: parseMoney, print: bahtText };
const TYPED_FIELDS = {
  qty: { parse: parseQuantity, print: countText },
  limitPrice: MONEY,
  condPrice: MONEY,
  condVolumeMin: { parse: parseVolume, print: countText },
  takeProfit: MONEY,
  stopLoss: MONEY,
  trailPct: { parse: parsePercent, print: String },
};
export const CHOICES = {
  side: ['buy', 'sell'],
  type: ['market', 'limit', 'conditional'],
  condPriceOp: ['lte', 'gte'],
  condJoin: ['and', 'or'],
};
const REQUIRED = ['qty', 'limitPrice', 'trailPct'];

const FIELDS_OF_KIND = {
  conditions: ['condPrice', 'condVolumeMin'],
  pair: ['stopLoss', 'takeProfit'],
  trail: ['trailPct'],
};
export const CONDITIONAL_KINDS = Object.keys(FIELDS_OF_KIND);

function convertPrices(order, convert) {
  const present = PRICE_FIELDS.filter((field) => order[field] != null);
  return { ...order, ...Object.fromEntries(present.map((name) => [name, convert(order[name])])) };
}

export const draftOf = (terms) => convertPrices(terms, toSatang);
export const termsOf = (draft) => convertPrices(draft, toBaht);

/** A draft from a screen's parameters, which are text when they come from a link on the web. */
export function draftOfLink(params) {
  const draft = { symbol: params.symbol };
  for (const [field, values] of Object.entries(CHOICES)) {
    if (values.includes(params[field])) draft[field] = params[field];
  }
  for (const field of Object.keys(TYPED_FIELDS)) draft[field] = readField(params, field).value;
  return draft;
}

/** The body of an edit, in which a term that is no longer wanted is cleared by null. */
export const changesOf = (terms) =>
  Object.fromEntries(TERMS.map((field) => [field, terms[field] ?? null]));

export const printField = (field, value) => (value == null ? '' : TYPED_FIELDS[field].print(value));
export const readField = (form, field) => TYPED_FIELDS[field].parse(form[field]);

export function formOf(draft) {
  const side = draft.side ?? 'buy';
  const typed = Object.keys(TYPED_FIELDS).map((field) => [field, printField(field, draft[field])]);
  return {
    ...Object.fromEntries(typed),
    qty: printField('qty', draft.qty ?? BOARD_LOT),
    qtyIsChosen: draft.qty != null,
    symbol: draft.symbol,
    side,
    type: draft.type ?? 'market',
    kind: isExit(draft) ? (isTrailing(draft) ? 'trail' : 'pair') : 'conditions',
    condPriceOp: draft.condPriceOp ?? 'lte',
    condJoin: draft.condJoin ?? 'and',
    attach: side === 'buy' && hasExitPrices(draft),
    validUntil: draft.validUntil ?? null,
  };
}

/** The typed fields on show. Text left in the others is kept, but is no part of the order. */
export function fieldsOf({ side, type, kind, attach }) {
  return [
    'qty',
    ...(type === 'limit' ? ['limitPrice'] : []),
    ...(type === 'conditional' ? FIELDS_OF_KIND[kind] : []),
    ...(side === 'buy' && attach ? FIELDS_OF_KIND.pair : []),
  ];
}

/** The draft as far as it can be read, and { field: { code } } for what cannot. */
export function readForm(form) {
  const draft = { symbol: form.symbol, side: form.side, type: form.type };
  const problems = {};
  const fields = fieldsOf(form);

  for (const field of fields) {
    const { value, code } = readField(form, field);
    if (!code) draft[field] = value;
    else if (code !== 'numberMissing' || REQUIRED.includes(field)) problems[field] = { code };
  }
  const exitIsBlank = !hasExitPrices(draft) && !problems.stopLoss && !problems.takeProfit;
  if (fields.includes('stopLoss') && exitIsBlank) problems.stopLoss = { code: 'exitPriceRequired' };

  if (draft.condPrice != null) draft.condPriceOp = form.condPriceOp;
  if (draft.condPrice != null && draft.condVolumeMin != null) draft.condJoin = form.condJoin;
  if (form.type !== 'market' && form.validUntil) draft.validUntil = form.validUntil;
  return { draft, problems };
}
