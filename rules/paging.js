import { Refusal } from './refusal.js';
import { PAGE_SIZE } from './requests/fields.js';

export const badCursor = () => new Refusal('cursorInvalid', { field: 'cursor' });

/** One page of a list that is already in memory and in order. Its cursor is a count of rows. */
export function slicePage(list, { cursor, limit = PAGE_SIZE }) {
  if (cursor && !/^\d+$/.test(cursor)) throw badCursor();
  const start = Number(cursor || 0);
  const end = start + limit;
  return { items: list.slice(start, end), next: end < list.length ? String(end) : null };
}
