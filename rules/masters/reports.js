// A report is of one text: a Master's bio, or the note on one of their orders. It keeps the text as
// it was, so that an admin clears only what they have read, and keeps nothing of who reported it.

import { Refusal } from '../refusal.js';

export const reportNotFound = () => new Refusal('reportNotFound', { status: 404 });

/** What tells one report from another. `profile` is given for a bio, and `order` for a note. */
export function reportOf({ masterId, orderId = null }, { profile, order }) {
  const text = orderId ? order?.portfolioId === masterId && order.note : profile?.bio;
  if (!text) throw new Refusal('nothingToReport', { status: 404 });
  return { authorId: masterId, orderId, text };
}

export const reportView = ({ _id, authorId, orderId, text, createdAt }, displayName) => ({
  id: _id,
  kind: orderId ? 'note' : 'bio',
  masterId: authorId,
  displayName,
  orderId,
  text,
  createdAt,
});

/** Takes a reported note off its order and tells its author. False if it has been rewritten since. */
export function clearNote(desk, order, { text }) {
  if (order.note !== text) return false;
  desk.touch(order.portfolioId);
  desk.amend(order, { note: null });
  desk.notify(order.portfolioId, 'noteCleared', { orderId: order._id, symbol: order.symbol });
  return true;
}
