import assert from 'node:assert/strict';
import { test } from 'node:test';
import { version } from 'uuid';
import { newId } from './ids.js';

test('ids rise, also within a millisecond and when the clock is set back', (t) => {
  t.mock.timers.enable({ apis: ['Date'], now: Date.now() });
  const ids = Array.from({ length: 5000 }, (_, index) => {
    if (index % 1000 === 0) t.mock.timers.setTime(Date.now() + (index === 3000 ? -50 : 1));
    return newId();
  });
  assert.ok(ids.every((id, index) => version(id) === 7 && (index === 0 || id > ids[index - 1])));
  assert.ok(new Set(ids.map((id) => id.slice(-10))).size > 4990);
});
