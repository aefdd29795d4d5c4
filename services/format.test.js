import { formatFor } from './format';

const english = formatFor('en');
const thai = formatFor('th');
// 00:30 on New Year's Day in Bangkok, and still the old year in UTC.
const AT = '2026-12-31T17:30:05Z';

test.each([
  ['baht', 996450, '฿996,450.00'],
  ['baht', -0.5, '−฿0.50'],
  ['bahtShort', 1000000, '฿1,000,000'],
  ['signedBaht', 1234.5, '+฿1,234.50'],
  ['signedPercent', -0.004, '0.00%'],
  ['signedPercent', -2.5, '−2.50%'],
  ['price', null, '–'],
  ['volume', 950, '950'],
  ['volume', 1_200_000, '1.2M'],
  ['volume', 999_900, '1M'],
  ['duration', 26 * 3_600_000 + 60_000, '1d 2h'],
  ['duration', -5, '0s'],
])('%s(%p) reads %s', (name, value, text) => {
  expect(english[name](value)).toBe(text);
});

test('dates are Bangkok’s, and Thai ones are in the Buddhist era', () => {
  expect(english.dateTime(AT)).toBe('1 Jan 2027 00:30');
  expect(thai.dateTime(AT)).toBe('1 ม.ค. 2570 00:30');
  expect(thai.ago(AT, '2026-12-31T17:35:05Z')).toBe('5 นาทีที่แล้ว');
});
