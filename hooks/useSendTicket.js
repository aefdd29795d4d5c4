import { useRef, useState } from 'react';
import { changedFields } from '../rules/changedFields';
import { isUnfilled } from '../rules/orders/conditions';
import { formOfOrder, readForm } from '../rules/ticket/form';
import { draftOf, termsOf } from '../rules/ticket/terms';
import { useEditOrderMutation, usePlaceOrderMutation } from '../store/ordersApi';

const canBecome = (order, { side, type }) =>
  isUnfilled(order) && order.type !== 'market' && order.side === side && order.type === type;

/**
 * Sends the ticket; `sent` is then { order, outcome }. One ticket places one order at most: if it is changed
 * after a lost answer, and the first try had gone through, it edits that `earlier` order from then on.
 */
export default function useSendTicket(ticket, { alertId, followId, editId }) {
  const [sent, setSent] = useState(null);
  const [earlier, setEarlier] = useState(null);
  const [placeOrder, placing] = usePlaceOrderMutation();
  const [editOrder, editing] = useEditOrderMutation();
  const inFlight = useRef(false);
  const unanswered = useRef([]);
  const { terms, review, setting } = ticket;

  const changesFrom = (order, wanted) =>
    changedFields(termsOf(readForm(formOfOrder(draftOf(order)), setting).draft), wanted);
  const hasTerms = (order, wanted) => Object.keys(changesFrom(order, wanted)).length === 0;

  function request() {
    if (earlier) return editOrder({ id: earlier.id, changes: changesFrom(earlier, terms) });
    if (editId) return editOrder({ id: editId, changes: ticket.changes });
    return placeOrder({ terms, alertId, followId });
  }

  function adopt(order) {
    if (hasTerms(order, terms)) setSent({ order, outcome: 'placed' });
    else if (canBecome(order, terms)) setEarlier(order);
    else setSent({ order, outcome: 'placedEarlier' });
  }

  async function send() {
    // An order placed by a lost request holds the very cash or shares that the check finds missing.
    const mayHoldMeans = unanswered.current.length > 0 && review.isComplete;
    if (!ticket.isSendable && !mayHoldMeans) return ticket.showProblems();
    if (inFlight.current) return undefined;

    inFlight.current = true;
    const { data: order, error } = await request();
    if (order) return setSent({ order, outcome: editId || earlier ? 'saved' : 'placed' });

    inFlight.current = false;
    if (error.code === 'noAnswer') unanswered.current.push(terms);
    // The lost request may have come from another ticket, and then its order is not this one's.
    const isOwn =
      error.earlier && unanswered.current.some((tried) => hasTerms(error.earlier, tried));
    return isOwn ? adopt(error.earlier) : ticket.setRefusal(error);
  }

  return { send, sent, earlier, busy: placing.isLoading || editing.isLoading };
}
