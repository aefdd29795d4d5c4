// One-tap changes to the form. Each returns only the fields that it changes.

import { affordableQty, BOARD_LOT, roundDownToLots } from '../fees.js';
import { mulDivFloor } from '../money.js';
import { TRAIL_PCT } from '../orders/validation.js';
import { latestValidDate } from '../orders/validity.js';
import { stepPrice, tickSizeAt } from '../tickTable.js';
import { formOf, printField, readField } from './form.js';

export const SIZE_SHORTCUTS = [25, 50, 100];

// A buy without a limit fills at a price not yet known, and is rejected if that no longer fits.
const UPTICK_PER_THOUSAND = 5;
const TRAIL_STEP = 0.5;
const USUAL_TRAIL_PCT = 5;
const BREAKOUT_VOLUME_FLOOR = 100_000;

const withUptick = (price) =>
  Math.max(stepPrice(price, 1), mulDivFloor(price, 1000 + UPTICK_PER_THOUSAND, 1000));

/** The whole lots that `percent` of the cash buys at about `price`, or of the shares to sell. */
export function qtyForShare(form, percent, price, means) {
  if (form.side === 'sell') {
    const protects = form.type === 'conditional' && form.kind !== 'conditions';
    return roundDownToLots(((protects ? means.owned : means.shares) * percent) / 100);
  }
  const budget = mulDivFloor(Math.max(0, means.cash), percent, 100);
  return affordableQty(budget, form.type === 'limit' ? price : withUptick(price));
}

/** The next multiple of `size` above or below, never under one `size`. */
const stepBy = (size, value, direction) =>
  Math.max(1, (direction > 0 ? Math.floor(value / size) : Math.ceil(value / size)) + direction) *
  size;

function stepped(field, value, direction, { last }) {
  if (field === 'qty') return stepBy(BOARD_LOT, value ?? 0, direction);
  if (field === 'trailPct')
    return Math.min(TRAIL_PCT.max, stepBy(TRAIL_STEP, value ?? 0, direction));
  return stepPrice(value ?? last, direction);
}

/** One lot, one tick or half a percent up or down. An empty price starts from the last. */
export const stepField = (form, field, direction, quote) => ({
  [field]: printField(field, stepped(field, readField(form, field).value, direction, quote)),
});

/** The price on the tick table that is `percent` away from `price`, and at least a tick away. */
function priceAway(price, percent) {
  const exact = mulDivFloor(price, 100 + percent, 100);
  const onTable = exact - (exact % tickSizeAt(exact));
  const moved = percent > 0 ? onTable > price : onTable < price && onTable > 0;
  return printField('condPrice', moved ? onTable : stepPrice(price, Math.sign(percent)));
}

function surgeVolume(volume) {
  const target = Math.max(BREAKOUT_VOLUME_FLOOR, Math.ceil(volume * 1.2));
  const twoDigits = 10 ** (String(target).length - 2);
  return printField('condVolumeMin', Math.ceil(target / twoDigits) * twoDigits);
}

const stopLossAt = (price) => ({ stopLoss: priceAway(price, -5) });
const takeProfitAt = (price) => ({ takeProfit: priceAway(price, 10) });

/** An exit is there to protect, so it starts with the whole position and the longest validity. */
export function chooseKind(form, kind, { calendar, now, means }) {
  if (kind === form.kind) return {};
  if (kind === 'conditions') return { kind, validUntil: null };
  return {
    kind,
    trailPct: form.trailPct || printField('trailPct', USUAL_TRAIL_PCT),
    ...(!form.qtyIsChosen && means.owned > 0 && { qty: printField('qty', means.owned) }),
    ...(form.kind === 'conditions' && { validUntil: latestValidDate(calendar, now) }),
  };
}

/** Only a sell can be an exit, and its levels would mean the opposite on the other side. */
export const chooseSide = (form, side) =>
  form.kind === 'conditions' ? { side } : { side, kind: 'conditions', validUntil: null };

export const chooseType = (form, type, { last }) => ({
  type,
  limitPrice: form.limitPrice || (type === 'limit' ? printField('limitPrice', last) : ''),
});

/** The form of a new order, as if its type and kind had been chosen by hand. */
export function openForm(draft, setting) {
  const form = formOf(draft);
  return {
    ...form,
    ...chooseType(form, form.type, setting.quote),
    ...chooseKind({ ...form, kind: 'conditions' }, form.kind, setting),
  };
}

export const attachExits = (form, attach, price) =>
  attach && !form.stopLoss && !form.takeProfit
    ? { attach, ...stopLossAt(price), ...takeProfitAt(price) }
    : { attach };

/** Starting points for a conditional order. The text of each is `ticket.presets.<name>`. */
export const PRESETS = {
  buy: {
    dip: ({ last }) => ({ condPriceOp: 'lte', condPrice: priceAway(last, -3), condVolumeMin: '' }),
    breakout: ({ last, volume }) => ({
      condPriceOp: 'gte',
      condPrice: priceAway(last, 2),
      condVolumeMin: surgeVolume(volume),
      condJoin: 'and',
    }),
  },
  sell: {
    stopLoss: ({ last }) => ({ kind: 'pair', ...stopLossAt(last) }),
    takeProfit: ({ last }) => ({ kind: 'pair', ...takeProfitAt(last) }),
  },
};

export function applyPreset(form, name, setting) {
  const changes = PRESETS[form.side][name](setting.quote);
  return { ...chooseKind(form, changes.kind ?? form.kind, setting), ...changes };
}
