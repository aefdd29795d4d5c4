import assert from 'node:assert/strict';
import { test } from 'node:test';
import { bangkok, bangkokDate, calendarFor, fromBangkok } from './calendar.js';
import { expiryOf, validDates } from './orders/validity.js';

const always = calendarFor('always');
const set = calendarFor('set');
const at = fromBangkok;
const shown = (date) => bangkok(date).format('YYYY-MM-DD HH:mm');

test('the day rolls at 16:30 Bangkok, and 16:30 itself belongs to the next', () => {
  assert.equal(shown(always.dayEnd(at('2027-01-09 16:29:59'))), '2027-01-09 16:30');
  assert.equal(shown(always.dayEnd(at('2027-01-09 16:30'))), '2027-01-10 16:30');
  assert.equal(bangkokDate(new Date('2027-01-09T17:00:00Z')), '2027-01-10');
});

test('exchange hours skip lunch, weekends and holidays', () => {
  const open = ['09:59', '10:00', '12:30', '14:00', '16:30'].map((time) =>
    set.isOpen(at(`2027-01-11 ${time}`)),
  );
  assert.deepEqual(open, [false, true, false, true, false]);
  assert.equal(shown(set.nextChange(at('2027-01-08 17:00'))), '2027-01-11 10:00');
  assert.equal(shown(set.dayEnd(at('2027-04-12 17:00'))), '2027-04-16 16:30');
});

test('only open time makes a quote stale', () => {
  const quotedAt = at('2027-01-11 12:25');
  assert.equal(set.isStale(quotedAt, at('2027-01-11 14:10')), false);
  assert.equal(set.isStale(quotedAt, at('2027-01-11 14:10:01')), true);
  assert.equal(always.isStale(quotedAt, at('2027-01-11 12:41')), true);
});

test('an order may stay until any trading day within 30 days', () => {
  const now = at('2027-01-11 17:00');
  const dates = validDates(set, now);
  assert.deepEqual([dates[0], dates.at(-1)], ['2027-01-12', '2027-02-10']);
  for (const validUntil of ['2027-01-11', '2027-01-16', '2027-02-11']) {
    assert.throws(() => expiryOf({ validUntil }, set, now), { code: 'validUntilOutOfRange' });
  }
});
