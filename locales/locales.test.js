import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { resources } from './index.js';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const FOLDERS = ['backend', 'components', 'fake', 'hooks', 'rules', 'screens', 'services', 'store'];
// Thai has no plural, so it needs only the plain key or its `_other` form.
const PLURAL = /_(zero|one|other)$/;

const flatten = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([key, text]) =>
    typeof text === 'string' ? [[prefix + key, text]] : flatten(text, `${prefix}${key}.`),
  );

const textsIn = (language) =>
  new Map(
    flatten(resources[language].translation).map(([key, text]) => [key.replace(PLURAL, ''), text]),
  );

const english = textsIn('en');
const thai = textsIn('th');

const sources = FOLDERS.flatMap((folder) =>
  readdirSync(path.join(ROOT, folder), { recursive: true })
    .filter((file) => file.endsWith('.js') && !file.endsWith('.test.js'))
    .map((file) => readFileSync(path.join(ROOT, folder, file), 'utf8')),
);

function foundInCode(pattern) {
  const found = sources.flatMap((source) => [...source.matchAll(pattern)].map((match) => match[1]));
  assert.ok(found.length > 0, `${pattern} no longer matches any code`);
  return [...new Set(found)];
}

const missingFrom = (texts, keys) => [...keys].filter((key) => !texts.has(key));

test('Thai and English have the same keys', () => {
  assert.deepEqual(missingFrom(thai, english.keys()), []);
  assert.deepEqual(missingFrom(english, thai.keys()), []);
});

test('each text takes the same parameters in both languages', () => {
  const parametersOf = (text = '') => [...new Set(text.match(/{{\w+/g))].sort().join();
  const differing = [...english].filter(
    ([key, text]) => parametersOf(text) !== parametersOf(thai.get(key)),
  );
  assert.deepEqual(differing, []);
});

test('no sentence is left in English in the Thai texts', () => {
  const untranslated = [...thai].filter(
    ([, text]) => !/[\u0E00-\u0E7F]/.test(text) && /[a-z]{2,} [a-z]{2,} [a-z]{2,}/i.test(text),
  );
  assert.deepEqual(untranslated, []);
});

test('every key that the code asks for has a text', () => {
  assert.deepEqual(missingFrom(english, foundInCode(/\bt\(\s*'([\w.]+)'/g)), []);
  const chosen = foundInCode(/\bt\(([^()`]*\?[^()`]*)[,)]/g)
    .join()
    .match(/(?<=')\w+\.[\w.]+(?=')/g);
  assert.deepEqual(missingFrom(english, chosen), []);
});

test('every family of keys that the code builds has texts', () => {
  const keys = [...english.keys()];
  const families = foundInCode(/\bt\(\s*`([\w.]+)\$\{/g);
  assert.deepEqual(
    families.filter((family) => !keys.some((key) => key.startsWith(family))),
    [],
  );
});

test('every refusal has a message', () => {
  const codes = foundInCode(/new Refusal\(\s*'(\w+)'/g);
  assert.deepEqual(
    missingFrom(
      english,
      codes.map((code) => `errors.${code}`),
    ),
    [],
  );
});

test('no feature overwrites a text of another', async () => {
  const files = readdirSync(path.join(ROOT, 'locales/en')).filter(
    (file) => !['index.js', 'firstScreen.js'].includes(file),
  );
  const features = await Promise.all(files.map((file) => import(`./en/${file}`)));
  const keys = features.flatMap((feature) => flatten(feature.default).map(([key]) => key));
  assert.deepEqual(
    keys.filter((key, index) => keys.indexOf(key) !== index),
    [],
  );
  assert.deepEqual(
    missingFrom(
      english,
      keys.map((key) => key.replace(PLURAL, '')),
    ),
    [],
  );
});

test('the specified English messages appear word for word', () => {
  const written = new Set([...english.values()].map((text) => text.replace(/{{\w+}}/, 'HH:MM')));
  const specified = [
    'Sign-in failed, try again',
    'Prices delayed since HH:MM',
    'No orders yet — open Market',
    'Follow a Master to get alerts',
    'No tournaments running',
    'Offline',
    'Quantity must be a multiple of 100',
    'Buy side',
    'Sell side',
    'Copy now',
    'Dismiss',
    'too small',
  ];
  assert.deepEqual(missingFrom(written, specified), []);
});
