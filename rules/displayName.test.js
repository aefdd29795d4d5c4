import assert from 'node:assert/strict';
import { test } from 'node:test';
import en from '../locales/en/index.js';
import th from '../locales/th/index.js';
import { cleanName, nameKeyOf, nameProblem } from './displayName.js';

const problemOf = (text) => nameProblem(cleanName(text));

test('a name is 3 to 20 code points after trimming and composing', () => {
  for (const name of ['  abc ', 'น้ำ', '🐂'.repeat(20), 'e\u0301'.repeat(20)]) {
    assert.equal(problemOf(name), null, name);
  }
  for (const name of [' ab ', 'a\u200b\u200b\u2060', '🐂🐂', 'a'.repeat(21)]) {
    assert.equal(problemOf(name), 'displayNameLength', name);
  }
});

test('a name is visible and on one line', () => {
  for (const name of [
    '\u200b\u200b\u200b',
    '\u3164\u3164\u3164',
    'a\nbc',
    'ab\u0000',
    'a\u202ebc',
    'ab\ud800',
  ]) {
    assert.equal(problemOf(name), 'displayNameCharacters', JSON.stringify(name));
  }
});

test('names clash across case, width and invisible characters, but not across tone marks', () => {
  const clashes = [
    ['Big  Bull', 'big bull'],
    ['น้ำแดง', 'น\u0e4d\u0e49\u0e32เเดง'],
    ['Straße', 'STRASSE'],
    ['Ｂｕｌｌ', 'bull'],
    ['B\u200dull\ufe0f', 'Bull'],
    ['ทำดี', 'ท\u0e4d\u0e32ดี'],
  ];
  for (const [one, other] of clashes) assert.equal(nameKeyOf(one), nameKeyOf(other));
  assert.notEqual(nameKeyOf('ข้าว'), nameKeyOf('ข่าว'));
});

test('nobody can take what the app shows in place of a name', () => {
  const shown = [en, th].flatMap((texts) => [
    texts.tournaments.deletedEntrant,
    texts.copying.formerMaster,
  ]);
  for (const name of [...shown, 'DELETED  ACCOUNT', 'DeletedAccount']) {
    assert.equal(problemOf(name), 'displayNameReserved', name);
  }
});
