import { act, renderHook } from '@testing-library/react-native';
import useSteadyQuotes from './useSteadyQuotes';

const RISING = { sort: 'gainers', minPct: 0 };
const quotesOf = (changes) =>
  Object.entries(changes).map(([symbol, changePct]) => ({ symbol, changePct }));

function renderList(first) {
  const { result, rerender } = renderHook(
    ({ changes, criteria = RISING, held = false }) =>
      useSteadyQuotes(quotesOf(changes), criteria, held),
    { initialProps: { changes: first } },
  );
  const shown = () => result.current.rows.map((row) => `${row.symbol} ${row.changePct}`);
  return { result, rerender, shown };
}

test('rows take new figures in place, and move only when asked', () => {
  const { result, rerender, shown } = renderList({ AOT: 1, PTT: 2 });
  rerender({ changes: { AOT: 3, PTT: 2 } });
  expect([shown(), result.current.outOfOrder]).toEqual([['PTT 2', 'AOT 3'], true]);
  act(() => result.current.sortAgain());
  expect([shown(), result.current.outOfOrder]).toEqual([['AOT 3', 'PTT 2'], false]);
});

test('no row enters or leaves under a finger, unless the filters change', () => {
  const { rerender, shown } = renderList({ AOT: 1, PTT: 2, SCB: -1 });
  const changes = { AOT: 1, PTT: -2, SCB: 1 };
  rerender({ changes, held: true });
  expect(shown()).toEqual(['PTT -2', 'AOT 1']);
  rerender({ changes });
  expect(shown()).toEqual(['AOT 1', 'SCB 1']);
  rerender({ changes, held: true, criteria: { sort: 'losers', maxPct: 0 } });
  expect(shown()).toEqual(['PTT -2']);
});
