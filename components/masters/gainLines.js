import { growth, toPercent } from '../../rules/statistics/returns';

/** One field of a history as percent gained since its first day, so that several lines compare. */
export function gainPoints(history, field) {
  const known = history.filter((point) => point[field] !== null);
  return known.map((point) => ({
    x: Date.parse(point.date),
    y: toPercent(growth(known[0][field], point[field])),
  }));
}

export const INDEX_LOOK = { color: 'dim', dashed: true };
