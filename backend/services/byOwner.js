/**
 * Splits one cursor that is sorted by owner into a stream for each: `documentsOf(ownerId)`. Owners
 * must be asked for in the cursor's order, and each read to its end. Nothing is held in memory.
 */
export function byOwner(cursor, field = 'portfolioId') {
  let next;
  return async function* documentsOf(ownerId) {
    if (next === undefined) next = await cursor.next();
    for (; next?.[field] === ownerId; next = await cursor.next()) yield next;
  };
}
