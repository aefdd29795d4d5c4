// The ticket's `form` holds text as typed and the choices made. `qty` and `validity` stay null until the
// user picks them, and follow the kind of order till then, so looking at another kind changes nothing.

import { BOARD_LOT } from '../fees.js';
import { kindOf } from '../orders/kinds.js';
import { TRAIL_PCT } from '../orders/validation.js';
import { latestValidDate } from '../orders/validity.js';
import { printField, readField, TYPED_FIELDS } from './fields.js';
import { USUAL_STOP_PCT } from './prices.js';
import { exitArmedBy, fillRangeOf } from './progress.js';
import { qtyForRisk } from './sizing.js';

export const CHOICES = {
  side: ['buy', 'sell'],
  type: ['market', 'limit', 'conditional'],
  condPriceOp: ['lte', 'gte'],
  condJoin: ['and', 'or'],
};
const REQUIRED = ['qty', 'risk', 'limitPrice', 'trailPct'];

/** The kinds under the Conditional tab. The first becomes a stop-limit `withLimit`. */
const FIELDS_OF_KIND = {
  conditional: ['condPrice', 'condVolumeMin'],
  bracket: ['stopLoss', 'takeProfit'],
  trailing: ['trailPct'],
};
export const CONDITIONAL_KINDS = Object.keys(FIELDS_OF_KIND);
export const EXIT_KINDS = ['bracket', 'trailing'];

/** A draft from a screen's parameters, which are text when they come from a link on the web. */
export function draftOfLink(params) {
  const draft = { symbol: params.symbol };
  for (const [field, values] of Object.entries(CHOICES)) {
    if (values.includes(params[field])) draft[field] = params[field];
  }
  for (const [field, { parse }] of Object.entries(TYPED_FIELDS)) {
    draft[field] = parse(params[field]).value;
  }
  return draft;
}

export function formOf(given) {
  const draft = { ...given, side: given.side ?? 'buy', type: given.type ?? 'market' };
  const [kind, armed] = [kindOf(draft), exitArmedBy(draft)];
  const typed = Object.keys(TYPED_FIELDS).map((field) => [field, printField(field, draft[field])]);
  return {
    ...Object.fromEntries(typed),
    qty: draft.qty == null ? null : printField('qty', draft.qty),
    trailPct: printField('trailPct', draft.trailPct ?? USUAL_STOP_PCT),
    symbol: draft.symbol,
    side: draft.side,
    type: kind === 'limit' ? kind : draft.type,
    kind: EXIT_KINDS.includes(kind) ? kind : 'conditional',
    withLimit: kind === 'stopLimit',
    condPriceOp: draft.condPriceOp ?? 'lte',
    condJoin: draft.condJoin ?? 'and',
    attach: armed && kindOf(armed),
    byRisk: false,
    validity: null,
    note: draft.note ?? '',
    relative: {},
    suggested: [],
  };
}

/** An order that stands has made every choice. An exit shows what it would really sell. */
export const formOfOrder = (order) => ({
  ...formOf({ ...order, qty: order.coveredQty || order.qty }),
  validity: order.untilSold ? 'untilSold' : (order.validUntil ?? 'day'),
});

/** Only a sell can be an exit. */
export const kindOnShow = ({ side, kind }) => (side === 'sell' ? kind : 'conditional');
export const isExitForm = (form) =>
  form.type === 'conditional' && EXIT_KINDS.includes(kindOnShow(form));
export const attachedTo = (form) => (form.side === 'buy' ? form.attach : null);
export const isSizedByRisk = (form) => form.byRisk && attachedTo(form) !== null;

/** 'day', 'untilSold' or a date. An exit is there to protect, so unless told it lasts until sold. */
export function validityOf(form, { calendar, now }) {
  if (form.type === 'market') return 'day';
  if (isExitForm(form)) return form.validity ?? 'untilSold';
  return form.validity === 'untilSold' ? latestValidDate(calendar, now) : (form.validity ?? 'day');
}

function ownFieldsOf(form) {
  if (form.type !== 'conditional') return form.type === 'limit' ? ['limitPrice'] : [];
  const withLimit = form.withLimit && !isExitForm(form);
  return [...FIELDS_OF_KIND[kindOnShow(form)], ...(withLimit ? ['limitPrice'] : [])];
}

const attachedFieldsOf = (form) => FIELDS_OF_KIND[attachedTo(form)] ?? [];

/** The typed fields on show. Text left in the others is kept, but is no part of the order. */
export const fieldsOf = (form) => [
  ...ownFieldsOf(form),
  'qty',
  ...(isSizedByRisk(form) ? ['risk'] : []),
  ...attachedFieldsOf(form),
];

const qtyTextOf = (form, means) =>
  form.qty ?? printField('qty', (isExitForm(form) && means?.owned) || BOARD_LOT);

/**
 * The `draft` as far as it can be read, and `problems`, { field: { code } }, for what cannot. `bases` are
 * what each field's percentage or multiple is measured from, and `range` is where the order should fill.
 */
export function readForm(form, setting) {
  const { quote, means, usualVolume, highWater } = setting;
  const draft = { symbol: form.symbol, side: form.side, type: form.type };
  const texts = { ...form, qty: qtyTextOf(form, means) };
  const [problems, bases] = [{}, {}];

  function read(field, base) {
    bases[field] = base;
    const { value, code } = readField(texts, field, base);
    if (code && (code !== 'numberMissing' || REQUIRED.includes(field))) problems[field] = { code };
    return value;
  }
  function take(field, value) {
    if (value != null && value !== '') draft[field] = value;
  }

  for (const field of ownFieldsOf(form)) {
    take(
      field,
      read(field, field === 'condVolumeMin' ? usualVolume : draft.condPrice || quote.last),
    );
  }
  if (draft.condPrice != null) draft.condPriceOp = form.condPriceOp;
  if (draft.condPrice != null && draft.condVolumeMin != null) draft.condJoin = form.condJoin;

  // Wherever in its range the buy fills, its stop must lie below and its target above.
  const range = fillRangeOf(draft, quote, highWater);
  for (const field of attachedFieldsOf(form)) {
    take(field, read(field, field === 'takeProfit' ? range.high : range.low));
  }
  const isBlank = (field) => field in bases && draft[field] == null && !problems[field];
  if (isBlank('stopLoss') && isBlank('takeProfit')) {
    problems.stopLoss = { code: 'exitPriceRequired' };
  }

  if (isSizedByRisk(form)) {
    const risk = read('risk');
    const isReady = risk != null && !(draft.trailPct > TRAIL_PCT.max);
    const { qty = BOARD_LOT, problem } = isReady ? qtyForRisk(draft, risk, range, setting) : {};
    draft.qty = qty;
    texts.qty = printField('qty', qty);
    if (problem) problems.risk = problem;
  } else {
    take('qty', read('qty'));
  }

  const validity = validityOf(form, setting);
  if (validity === 'untilSold') draft.untilSold = true;
  else if (validity !== 'day') draft.validUntil = validity;
  take('note', form.note.trim());
  return { draft, problems, bases, range, qtyText: texts.qty };
}
