// What the ticket's tests share: PTT at 35.00 on a Monday morning, with 1,000 shares bought at 30.00.

import { calendarFor } from '../calendar.js';
import { formOf } from './form.js';
import { reviewTicket } from './review.js';
import { changeForm } from './shortcuts.js';

export const SEEDED = { seed: 4, numRuns: 1000 };

export const setting = {
  quote: { last: 35_00, prevClose: 35_00, volume: 400_000 },
  usualVolume: 2_000_000,
  means: { cash: 1_000_000_00, shares: 1000, owned: 1000, cost: 30_050_00, nav: 1_035_000_00 },
  calendar: calendarFor('always'),
  now: new Date('2027-01-11T03:00:00Z'),
};

export const formWith = (fields) => ({ ...formOf({ symbol: 'PTT' }), ...fields });
export const review = (fields, other) => reviewTicket(formWith(fields), { ...setting, ...other });

/** A new form after each change in turn. A function is given the form, and returns its change. */
export const after = (...changes) =>
  changes.reduce(
    (form, change) =>
      changeForm(form, typeof change === 'function' ? change(form) : change, setting),
    formWith({}),
  );

export const codesOf = ({ problems }) =>
  Object.fromEntries(Object.entries(problems).map(([field, { code }]) => [field, code]));
