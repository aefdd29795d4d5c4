import fc from 'fast-check';
import { z } from 'zod';

const cursorOf = (value) => Buffer.from(JSON.stringify(value)).toString('base64url');

const NUMBERS = [0, -1, 1, 0.01, 0.005, 1e-7, 0.7, 35, 100, 150, 1e6, 1e10, 2 ** 53, 1e308];
const TEXTS = [
  ...['', ' ', 'ptt', '๑๐๐๐', '1,000', '.*', '(', '\\', '$cash', '{{x}}', '$t(errors.notFound)'],
  ...['__proto__', 'constructor', 'a\u0000b', '\ud800', 'ก'.repeat(300)],
  ...[[1], ['a'], [{ $gt: '' }], [1e308, 'a'], [true, true, true], null].map(cursorOf),
];
const TIMES = [
  '0000-01-01T00:00:00Z',
  '2027-01-11T03:00:30Z',
  '2027-01-12T10:00:00+07:00',
  '9999-12-31T23:59:59Z',
];
const DATES = ['0001-01-01', '2027-01-10', '2027-01-15', '2027-02-30', '9999-12-31'];

const text = fc.oneof(fc.constantFrom(...TEXTS), fc.string({ unit: 'binary', maxLength: 12 }));

/** Something of any type, as a careless client might send. */
export const anything = fc.oneof(
  fc.constantFrom(undefined, null, [], {}, { $ne: null }, { toString: 1 }, ...NUMBERS),
  text,
  fc.jsonValue({ maxDepth: 2 }),
);

/** Values that mostly fit a JSON Schema, so that they get past validation and reach the service. */
function fitting(schema) {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) return fc.oneof(...choices.map(fitting));
  if (schema.enum || 'const' in schema) return fc.constantFrom(...(schema.enum ?? [schema.const]));
  if (schema.format) return fc.constantFrom(...(schema.format === 'date' ? DATES : TIMES));
  switch (schema.type) {
    case 'object':
      return fc.record(Object.fromEntries(fieldsOf(schema)), {
        requiredKeys: schema.required ?? [],
      });
    case 'array':
      return fc.array(fitting(schema.items), { maxLength: 3 });
    case 'boolean':
      return fc.boolean();
    case 'null':
      return fc.constant(null);
    case 'string':
      return fc.oneof(text, fc.constant('PTT'));
    default:
      return fc.constantFrom(...NUMBERS, schema.minimum ?? 0, schema.maximum ?? 0);
  }
}

const fieldsOf = ({ properties = {} }) =>
  Object.entries(properties).map(([name, schema]) => [
    name,
    fc.oneof({ arbitrary: fitting(schema), weight: 3 }, anything),
  ]);

/** `valid` with up to three of the fields of a zod object changed. */
export function variationsOf(schema, valid = {}) {
  const fields = fieldsOf(z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }));
  const change = fc.oneof(...fields.map(([name, value]) => fc.tuple(fc.constant(name), value)));
  return fc
    .array(change, { minLength: 1, maxLength: 3 })
    .map((changes) => ({ ...valid, ...Object.fromEntries(changes) }));
}

/** A list becomes a repeated parameter, and an object the bracketed form that some parsers nest. */
export function queryText(query) {
  const pairs = Object.entries(query).flatMap(([name, value]) => {
    const plain = (inner) => (typeof inner === 'string' ? inner : `${JSON.stringify(inner)}`);
    if (value === null || typeof value !== 'object') return [[name, plain(value)]];
    const nameOf = (key) => (Array.isArray(value) ? name : `${name}[${key}]`);
    return Object.entries(value).map(([key, inner]) => [nameOf(key), plain(inner)]);
  });
  return `?${new URLSearchParams(pairs)}`;
}

export const pathSegment = text.map((value) => encodeURIComponent(`x${value.toWellFormed()}`));
