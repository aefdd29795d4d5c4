// The follow sheet's fields as typed, and the request that they make.

import { MAX_PRICE_MOVE_PCT } from '../../rules/copying/limits';
import { bahtText, toBaht, toSatang } from '../../rules/money';
import { parseMoney, parsePercent } from '../../rules/typedInput';

const DEFAULTS = { mode: 'auto', allocationPct: 10, perTradeCapThb: 100_000 };

const printBaht = (baht) => bahtText(toSatang(baht)).replace(/\.00$/, '');

function readBaht(text) {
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
  lossLimitThb: { print: printBaht, read: readBaht, optional: true },
  budgetThb: { print: printBaht, read: readBaht, optional: true },
  maxPriceMovePct: {
    print: String,
    read: readPercent((pct) => pct >= 0.01 && pct <= MAX_PRICE_MOVE_PCT, 'priceMoveRange'),
    optional: true,
  },
};

export function formOf(follow = DEFAULTS) {
  const form = {
    mode: follow.mode,
    sellOnLossLimit: Boolean(follow.sellOnLossLimit),
    keepOwnShares: Boolean(follow.keepOwnShares),
    mirror: false,
  };
  for (const [name, { print }] of Object.entries(TYPED)) {
    form[name] = follow[name] == null ? '' : print(follow[name]);
  }
  return form;
}

/** {settings, faults}: what could be read, and an error code for each field that could not. */
export function readForm(form) {
  const { mode, sellOnLossLimit, keepOwnShares } = form;
  const settings = { mode, sellOnLossLimit, keepOwnShares };
  const faults = {};
  for (const [name, { read, optional }] of Object.entries(TYPED)) {
    const { value, code } =
      optional && form[name].trim() === '' ? { value: null } : read(form[name]);
    if (code) faults[name] = code;
    else settings[name] = value;
  }
  return { settings, faults };
}

export const countProtections = (form) =>
  [form.lossLimitThb, form.budgetThb, form.maxPriceMovePct, form.keepOwnShares].filter(Boolean)
    .length;
