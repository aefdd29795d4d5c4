import { Refusal } from '../refusal.js';

// A schema names its own refusals by code. zod's built-in messages are sentences.
const isCode = (message) => /^\w+$/.test(message);

function genericCode(issue, value) {
  if (value === undefined || value === null) return 'fieldRequired';
  const counted = issue.origin === 'string' || issue.origin === 'array';
  if (issue.code === 'too_big') return counted ? 'fieldTooLong' : 'fieldTooLarge';
  if (issue.code === 'too_small' && counted) return 'fieldTooShort';
  if (issue.code === 'too_small') return issue.inclusive ? 'fieldTooSmall' : 'fieldNotAbove';
  if (issue.code === 'invalid_value') return 'fieldNotAChoice';
  return issue.expected === 'int' ? 'fieldNotWhole' : 'fieldInvalid';
}

/** `input` as `schema` reads it. Throws a Refusal for the first thing wrong, naming its field. */
export function parseRequest(schema, input) {
  const { data, error } = schema.safeParse(input);
  if (!error) return data;
  const [issue] = error.issues;
  const value = issue.path.reduce((parent, key) => parent?.[key], input);
  throw new Refusal(isCode(issue.message) ? issue.message : genericCode(issue, value), {
    field: issue.path.join('.') || undefined,
    params: {
      min: issue.minimum,
      max: issue.maximum,
      choices: issue.values?.join(', '),
      ...issue.params,
    },
  });
}
