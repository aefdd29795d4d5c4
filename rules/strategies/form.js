// The editor's fields, which hold text as it was typed. They are named as refusals name them.

import { bahtText, toBaht, toSatang } from '../money.js';
import { Refusal } from '../refusal.js';
import { parseMoney, parseQuantity } from '../typedInput.js';
import { AVERAGES, checkedTerms, completeRule, DEFAULT_MODEL, RULE_TYPES } from './terms.js';

const BLANK = { name: '', kind: 'rule', symbols: [], maxPositionThb: 50_000, enabled: true };
const USUAL_THRESHOLD = 0.55;

export const settingField = (name) => `ruleJson.${name}`;
export const settingsOf = (ruleType) => Object.keys(RULE_TYPES[ruleType].settings);

/** The fields of a rule, at their usual values where it has none. */
export function ruleFields(rule) {
  const complete = completeRule(rule);
  const settings = settingsOf(rule.type).map((name) => [settingField(name), `${complete[name]}`]);
  return { ruleType: rule.type, ...Object.fromEntries(settings) };
}

export const strategyFields = (strategy = BLANK) => ({
  name: strategy.name,
  kind: strategy.kind,
  symbols: strategy.symbols.join(', '),
  ...ruleFields(strategy.ruleJson ?? { type: 'priceCross' }),
  average: strategy.ruleJson?.average ?? AVERAGES[0],
  modelVersion: strategy.modelVersion ?? DEFAULT_MODEL,
  threshold: strategy.threshold ?? USUAL_THRESHOLD,
  maxPositionThb: bahtText(toSatang(strategy.maxPositionThb)).replace('.00', ''),
  enabled: strategy.enabled,
});

/** The body of PUT /strategies, or a Refusal that names the field. */
export function strategyRequest(fields) {
  function read(parse, field) {
    const { value, code } = parse(fields[field]);
    if (code) throw new Refusal(code, { field });
    return value;
  }
  const settings = fields.kind === 'rule' ? settingsOf(fields.ruleType) : [];
  const values = settings.map((name) => [name, read(parseQuantity, settingField(name))]);

  const { maxPosition, ...terms } = checkedTerms({
    ...fields,
    ruleJson: { type: fields.ruleType, average: fields.average, ...Object.fromEntries(values) },
    maxPosition: read(parseMoney, 'maxPositionThb'),
  });
  return { ...terms, maxPositionThb: toBaht(maxPosition), enabled: fields.enabled };
}
