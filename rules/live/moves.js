// A move is the difference between two boards, in a thirtieth of a board's bytes:
// [milliseconds to the new tick, from that to the market's clock, columns, other market fields?]

import { decode, encode } from 'vlq';
import { changedFields, sameData } from '../changedFields.js';
import { BOARD_LOT } from '../fees.js';

const COLUMNS = ['last', 'bid', 'high', 'low', 'volume', 'bidVol', 'offerVol'];

const rowsOf = ({ quotes, index }) => [...quotes, index];
const timeAfter = (time, ms) => new Date(Date.parse(time) + ms).toISOString();
const msBetween = (from, to) => Date.parse(to) - Date.parse(from);

/** First the unit, then each row's change in it. A 0 is followed by how many rows it stands for. */
function packColumn(changes) {
  if (changes.every((change) => change === 0)) return '';
  const unit = changes.every((change) => change % BOARD_LOT === 0) ? BOARD_LOT : 1;
  const numbers = [unit];
  changes.forEach((change, row) => {
    if (change !== 0) numbers.push(change / unit);
    else if (changes[row - 1] === 0) numbers[numbers.length - 1] += 1;
    else numbers.push(0, 1);
  });
  return encode(numbers);
}

function unpackColumn(text) {
  const [unit, ...numbers] = decode(text);
  return numbers.flatMap((number, place) => {
    if (number === 0) return [];
    return numbers[place - 1] === 0 ? Array(number).fill(0) : number * unit;
  });
}

export function applyMove(board, [tickMs, clockMs, columns, marketFields]) {
  const at = timeAfter(board.market.at, tickMs);
  const rows = rowsOf(board).map((row) => (row.at ? { ...row, at } : { ...row }));
  columns.split(',').forEach((text, column) =>
    unpackColumn(text).forEach((change, row) => {
      if (change !== 0) rows[row][COLUMNS[column]] += change;
    }),
  );
  return {
    index: rows.pop(),
    quotes: rows,
    market: { ...board.market, ...marketFields, at, now: timeAfter(at, clockMs) },
  };
}

const LARGEST_CHANGE = 2 ** 30;

/** Null if no move can say it, as at the roll: then the whole board has to be sent. */
export function moveBetween(before, after) {
  const [rowsBefore, rowsAfter] = [before, after].map(rowsOf);
  if (rowsBefore.length !== rowsAfter.length) return null;
  const changes = COLUMNS.map((name) =>
    rowsAfter.map((row, place) => (row[name] ?? 0) - (rowsBefore[place][name] ?? 0)),
  );
  if (changes.flat().some((change) => Math.abs(change) > LARGEST_CHANGE)) return null;

  const { at, now, ...marketFields } = changedFields(before.market, after.market);
  const move = [
    msBetween(before.market.at, after.market.at),
    msBetween(after.market.at, after.market.now),
    changes.map(packColumn).join(),
  ];
  if (Object.keys(marketFields).length > 0) move.push(marketFields);
  return sameData(applyMove(before, move), after) ? move : null;
}
