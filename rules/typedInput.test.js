import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { bahtText, countText } from './money.js';
import { parseMoney, parsePercent, parseQuantity, parseVolume } from './typedInput.js';

const READ = [
  [parseQuantity, 1000, ['1000', '1,000', ' 1000 ', '๑๐๐๐', '1,000.00', '１０００', '1\u00a0000']],
  [parseQuantity, 1000, ['+1000', '01000', '1000.', '1k', '1,000 หุ้น', '\u200b1000\n']],
  [parseMoney, 35_50, ['35.50', '35.5', '฿35.50', '฿ 35.5', '๓๕.๕๐', '35.50 บาท', 'THB 35.500']],
  [parseMoney, 1000_00, ['1,000', ' 1000 ', '๑๐๐๐', '1,000.00', '1K']],
  [parseMoney, 50, ['.5', '0.50']],
  [parseVolume, 1_200_000, ['1,200,000', '1.2M', '1.2m', '1.2 M', '1,200K', '๑.๒ ล้าน']],
  [parseVolume, 500_000, ['500K', '0.5M', '5 แสน']],
  [parsePercent, 2.5, ['2.5', '2.50%', '+2.5 %', '๒.๕']],
  [parsePercent, -30, ['-30', '\u221230%']],
  [parsePercent, 0, ['0', '-0']],
];

const REFUSED = [
  [parseMoney, 'numberComma', ['35,50', '0,500', '1,0000', '1.000,50', ',500', '1,00,000', '35,']],
  [parseVolume, 'numberComma', ['1,2M']],
  [parseMoney, 'numberMissing', ['', '  ', null, undefined]],
  [parseMoney, 'numberUnreadable', ['฿', '.', 'about 35', '35 50', '1.2.3', '(35)', '35-', '$35']],
  [parseQuantity, 'numberUnreadable', ['NaN', 'Infinity', '1e3', '0x10', 'k', '฿100', '10%']],
  [parseQuantity, 'numberNegative', ['-100', '\u2212100']],
  [parseQuantity, 'numberNotWhole', ['100.5', '1.2345K']],
  [parseMoney, 'numberTooPrecise', ['35.505', '1.234']],
  [parseQuantity, 'numberTooLarge', ['9'.repeat(16), '9'.repeat(400), '1,000,000B']],
];

test('every form of a number reads as its clean form', () => {
  for (const [parse, value, forms] of READ) {
    for (const form of forms) assert.deepEqual(parse(form), { value }, form);
  }
});

test('unclear text is refused with its cause, never guessed', () => {
  for (const [parse, code, forms] of REFUSED) {
    for (const form of forms) assert.deepEqual(parse(form), { code }, form);
  }
});

test('what the app prints reads back exactly', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), (amount) => {
      assert.deepEqual(parseMoney(bahtText(amount)), { value: amount });
      assert.deepEqual(parseQuantity(countText(amount)), { value: amount });
    }),
    { seed: 4, numRuns: 2000 },
  );
});
