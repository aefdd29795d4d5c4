// The follow sheet's fields as typed, and the request that they make.

import { MAX_PRICE_MOVE_PCT } from '../../rules/copying/limits';
import { bahtText, toBaht, toSatang } from '../../rules/money';
import { parseMoney, parsePercent } from '../../rules/typedInput';

const DEFAULTS = {
  mode: 'auto',
  allocationPct: 10,
  perTradeCapThb: 100_000,
  // Enough for lots of 100 to track most Masters closely.
  amountThb: 300_000,
  sellOnLossLimit: false,
  keepOwnShares: true,
};

export const LIMITS = ['lossLimitThb', 'budgetThb', 'maxPriceMovePct'];
const SIZES = { allocation: ['allocationPct', 'perTradeCapThb'], amount: ['amountThb'] };

const printBaht = (baht) => bahtText(toSatang(baht)).replace(/\.00$/, '');

export function readBaht(text) {
  const { value, code } = parseMoney(text);
  if (code) return { code };
  return value > 0 ? { value: toBaht(value) } : { code: 'amountPositive' };
}

const readPercent = (isAllowed, rangeCode) => (text) => {
  const read = parsePercent(text);
  return read.code || isAllowed(read.value) ? read : { code: rangeCode };
};

const TYPED = {
  allocationPct: {
    print: String,
    read: readPercent((pct) => Number.isInteger(pct) && pct >= 1 && pct <= 100, 'allocationRange'),
  },
  perTradeCapThb: { print: printBaht, read: readBaht },
  amountThb: { print: printBaht, read: readBaht },
  lossLimitThb: { print: printBaht, read: readBaht, optional: true },
  budgetThb: { print: printBaht, read: readBaht, optional: true },
  maxPriceMovePct: {
    print: String,
    read: readPercent((pct) => pct >= 0.01 && pct <= MAX_PRICE_MOVE_PCT, 'priceMoveRange'),
    optional: true,
  },
};

export const usesAmount = ({ mode, way }) => mode === 'auto' && way === 'amount';

export function formOf(follow) {
  const valueOf = (name) => follow?.[name] ?? DEFAULTS[name];
  const form = { way: follow?.amountThb == null ? 'allocation' : 'amount', mirror: true };
  for (const name of ['mode', 'sellOnLossLimit', 'keepOwnShares']) form[name] = valueOf(name);
  for (const [name, { print }] of Object.entries(TYPED)) {
    form[name] = valueOf(name) > 0 ? print(valueOf(name)) : '';
  }
  return form;
}

/**
 * {settings, faults}: what could be read, and an error code for each field that could not. Only the
 * chosen way of sizing is read, unless `bothWays`.
 */
export function readForm(form, { bothWays } = {}) {
  const { mode, sellOnLossLimit } = form;
  const settings = { mode, sellOnLossLimit, keepOwnShares: form.keepOwnShares || usesAmount(form) };
  const chosen = SIZES[usesAmount(form) ? 'amount' : 'allocation'];
  const faults = {};
  for (const name of [...(bothWays ? Object.values(SIZES).flat() : chosen), ...LIMITS]) {
    const isOff = TYPED[name].optional && form[name].trim() === '';
    const { value, code } = isOff ? { value: null } : TYPED[name].read(form[name]);
    if (code) faults[name] = code;
    else settings[name] = value;
  }
  return { settings, faults };
}
