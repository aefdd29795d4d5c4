import assert from 'node:assert/strict';
import { test } from 'node:test';
import { progressLine } from './progress.js';

test('progress is shown every two seconds, and so never for short work', (context) => {
  const lines = [];
  let second = 0;
  context.mock.method(performance, 'now', () => 1000 * second);
  const show = progressLine('Backing up', { write: (line) => lines.push(line) });
  for (; second < 5; second += 1) show(second, 5);
  assert.deepEqual(lines, ['Backing up… 40%\n', 'Backing up… 80%\n']);
});
