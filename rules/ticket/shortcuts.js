// One-tap changes to the form. Each returns only the fields that it changes, for `changeForm`.

import { BOARD_LOT } from '../fees.js';
import { mulDivFloor } from '../money.js';
import { TRAIL_PCT } from '../orders/validation.js';
import { stepPrice } from '../tickTable.js';
import { parsePercent, parseTimes, typedSign } from '../typedInput.js';
import { fillIn, isRelative, printField, readField, TYPED_FIELDS } from './fields.js';
import { attachedTo, formOf, readForm } from './form.js';
import { priceAway, usualStopFor, usualTargetFor } from './prices.js';

export const SIZE_SHORTCUTS = [25, 50, 100];

const PERCENT_STEP = 0.5;
const TIMES_STEP = 0.25;
const RISK_STEP = 500_00;
const USUAL_RISK_PCT = 1;
const STOP_LIMIT_ROOM_PCT = 1;
const BREAKOUT = { leastVolume: 100_000, timesUsual: 1.5, timesSoFar: 1.2 };

const SUGGESTED_EXITS = {
  stopLoss: (range) => usualStopFor(range.low),
  takeProfit: (range) => usualTargetFor(range.high),
};

/** The form after `changes`. Suggested exits follow the buy's price until the user sets their own. */
export function changeForm(form, changes, setting) {
  const suggested = changes.suggested ?? form.suggested.filter((field) => !(field in changes));
  const next = { ...form, ...('qty' in changes && { byRisk: false }), ...changes, suggested };
  if (isRelative(next, 'condPrice') && typedSign(next.condPrice)) {
    // A sign and the direction must agree, and the one that was set last decides.
    const [typed, chosen] = ['condPrice' in changes, 'condPriceOp' in changes];
    if (typed && !chosen) next.condPriceOp = typedSign(next.condPrice) > 0 ? 'gte' : 'lte';
    if (chosen && !typed) next.condPrice = next.condPrice.trim().slice(1);
  }
  if (attachedTo(next) !== 'bracket') return next;
  const { range } = readForm(next, setting);
  const prices = suggested.map((field) => [field, SUGGESTED_EXITS[field](range)]);
  return { ...next, ...fillIn(next, Object.fromEntries(prices)) };
}

/** The next multiple of `size` above or below, never under one `size`. */
const stepBy = (size, value, direction) =>
  Math.max(1, (direction > 0 ? Math.floor(value / size) : Math.ceil(value / size)) + direction) *
  size;

const secondDigitOf = (volume) => Math.max(BOARD_LOT, 10 ** (String(volume).length - 2));

function stepped(field, value, direction, base) {
  if (field === 'qty') return stepBy(BOARD_LOT, value ?? 0, direction);
  if (field === 'risk') return stepBy(RISK_STEP, value ?? 0, direction);
  if (field === 'trailPct') {
    return Math.min(TRAIL_PCT.max, stepBy(PERCENT_STEP, value ?? 0, direction));
  }
  const from = value ?? base ?? 0;
  if (field === 'condVolumeMin') return stepBy(secondDigitOf(from), from, direction);
  return stepPrice(from, direction);
}

function stepRelative(field, text, direction) {
  const [parse, size] =
    field === 'condVolumeMin' ? [parseTimes, TIMES_STEP] : [parsePercent, PERCENT_STEP];
  const sign = { 1: '+', '-1': '-' }[typedSign(text)] ?? '';
  return sign + stepBy(size, Math.abs(parse(text).value ?? 0), direction);
}

/** One lot, tick or half a percent up or down. An empty field starts from what it is measured from. */
export function stepField(form, field, direction, { bases, qtyText }) {
  if (isRelative(form, field)) {
    const relative = { ...form.relative, [field]: true };
    return { [field]: stepRelative(field, form[field], direction), relative };
  }
  const { value } = readField({ ...form, qty: qtyText }, field);
  return { [field]: printField(field, stepped(field, value, direction, bases[field])) };
}

/** Between baht and percent, or shares and times the usual, keeping the value. */
export function switchUnit(form, field, { draft, bases }) {
  const value = draft[field];
  if (isRelative(form, field)) return fillIn(form, { [field]: value });
  const text = value == null ? '' : TYPED_FIELDS[field].relative.print(value, bases[field], form);
  return {
    [field]: text,
    relative: { ...form.relative, [field]: true },
    condPriceOp: form.condPriceOp,
  };
}

export const chooseType = (form, type, { last }) => ({
  type,
  ...(type === 'limit' && !form.limitPrice && fillIn(form, { limitPrice: last })),
});

/** The form of a new order, as if its type had been chosen by hand. */
export function openForm(draft, { quote }) {
  const form = formOf(draft);
  return { ...form, ...chooseType(form, form.type, quote) };
}

/** A stop's limit starts a little past its trigger, so that an ordinary move still fills. */
export function limitTheFill(form, withLimit, { range }) {
  if (!withLimit) return { withLimit };
  const limitPrice =
    form.side === 'buy'
      ? priceAway(range.high, STOP_LIMIT_ROOM_PCT)
      : priceAway(range.low, -STOP_LIMIT_ROOM_PCT);
  return { withLimit, ...fillIn(form, { limitPrice }) };
}

/** `attach` is the kind of exit that the buy should arm, or null. */
export const attachExit = (form, attach) => ({
  attach,
  ...(!form.stopLoss && !form.takeProfit && { suggested: Object.keys(SUGGESTED_EXITS) }),
});

/** Sizing by risk needs a stop, and starts from the 1% of the portfolio that traders are taught. */
export function sizeByRisk(form, { nav }) {
  const usual = Math.max(1, mulDivFloor(nav, USUAL_RISK_PCT, 100 * RISK_STEP)) * RISK_STEP;
  return {
    byRisk: true,
    risk: form.risk || printField('risk', usual),
    attach: form.attach ?? 'bracket',
    ...(!form.stopLoss && { suggested: [...form.suggested, 'stopLoss'] }),
  };
}

function surgeVolume({ quote, usualVolume = 0 }) {
  const { leastVolume, timesUsual, timesSoFar } = BREAKOUT;
  const least = Math.ceil(
    Math.max(leastVolume, usualVolume * timesUsual, quote.volume * timesSoFar),
  );
  return Math.ceil(least / secondDigitOf(least)) * secondDigitOf(least);
}

/** Starting points for a conditional order. The text of each is `ticket.presets.<name>`. */
export const PRESETS = {
  buy: {
    dip: (form, { quote }) => ({
      condPriceOp: 'lte',
      ...fillIn(form, { condPrice: priceAway(quote.last, -3), condVolumeMin: null }),
    }),
    breakout: (form, setting) => ({
      condPriceOp: 'gte',
      condJoin: 'and',
      ...fillIn(form, {
        condPrice: priceAway(setting.quote.last, 2),
        condVolumeMin: surgeVolume(setting),
      }),
    }),
  },
  sell: {
    stopLoss: (form, { quote }) => ({
      kind: 'bracket',
      ...fillIn(form, { stopLoss: usualStopFor(quote.last) }),
    }),
    takeProfit: (form, { quote }) => ({
      kind: 'bracket',
      ...fillIn(form, { takeProfit: usualTargetFor(quote.last) }),
    }),
  },
};
