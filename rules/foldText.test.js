import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foldText, matchesSearch, searchPatternOf } from './foldText.js';

test('text that reads the same folds the same', () => {
  const alike = [
    ['Straße', 'STRASSE'],
    ['Ｂｕｌｌ', 'bull', 'B\u200dull\ufe0f'],
    ['Big Bull', ' big \u00a0 bull ', 'big \u200b bull'],
    ['น้ำมัน', 'น\u0e4d\u0e49\u0e32มัน', 'น\u0e49\u0e4d\u0e32มัน', 'น\u0e33\u0e49มัน'],
    ['แมว', 'เเมว'],
    ['ที่', 'ท\u0e48\u0e35', 'ท\u0e35\u0e35\u0e48\u0e48'],
    ['หุ้น', 'ห\u0e49\u0e38น'],
    ['ฤๅษี', 'ฤาษี'],
  ];
  for (const forms of alike) assert.equal(new Set(forms.map(foldText)).size, 1, forms[0]);
});

test('different words stay different', () => {
  const words = ['ข้าว', 'ข่าว', 'ขาว', 'ขำว', 'a b', 'ab'];
  assert.equal(new Set(words.map(foldText)).size, words.length);
});

test('a search ignores spaces on both sides', () => {
  assert.ok(matchesSearch('ธนาคารกสิกรไทย', 'ธนาคาร กสิกร'));
  assert.ok(matchesSearch('Big Bull', 'GBU'));
  assert.ok(!matchesSearch('Big Bull', 'b.g'));
});

test('the pattern finds what the search finds', () => {
  const text = fc.string({ unit: fc.constantFrom(...'aB .*\\[(\0น้ำ🐂'), maxLength: 6 });
  fc.assert(
    fc.property(text, text, (name, typed) => {
      assert.equal(searchPatternOf(typed).test(foldText(name)), matchesSearch(name, typed));
    }),
    { seed: 1, numRuns: 2000 },
  );
});
