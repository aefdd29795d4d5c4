import { useRef, useState } from 'react';
import { changedFields } from '../rules/changedFields';
import { isUnfilled } from '../rules/orders/conditions';
import { formOfOrder, readForm } from '../rules/ticket/form';
import { draftOf, termsOf } from '../rules/ticket/terms';
import { useEditOrderMutation, usePlaceOrderMutation } from '../store/ordersApi';

const canBecome = (order, { side, type }) =>
  isUnfilled(order) && order.type !== 'market' && order.side === side && order.type === type;

/**
 * Sends the ticket; `sent` is then { order, outcome }. One ticket places one order at most. If it is changed
 * after a lost answer, and the first try had gone through, that `earlier` order is what it edits from then on.
 */
export default function useSendTicket(ticket, { alertId, followId, editId }) {
  const [sent, setSent] = useState(null);
  const [earlier, setEarlier] = useState(null);
  const [placeOrder, placing] = usePlaceOrderMutation();
  const [editOrder, editing] = useEditOrderMutation();
  const inFlight = useRef(false);
  const isUnanswered = useRef(false);
  const { terms, review } = ticket;

  function request() {
    if (editId) return editOrder({ id: editId, changes: ticket.changes });
    if (!earlier) return placeOrder({ terms, alertId, followId });
    const standing = readForm(formOfOrder(draftOf(earlier)), ticket.setting).draft;
    return editOrder({ id: earlier.id, changes: changedFields(termsOf(standing), terms) });
  }

  async function send() {
    // An order placed by a lost request holds the very cash or shares that the check finds missing.
    const mayHoldMeans = (isUnanswered.current || earlier) && review.isComplete;
    if (!ticket.isSendable && !mayHoldMeans) return ticket.showProblems();
    if (inFlight.current) return undefined;

    inFlight.current = true;
    const { data: order, error } = await request();
    if (order) return setSent({ order, outcome: editId || earlier ? 'saved' : 'placed' });

    inFlight.current = false;
    isUnanswered.current = error.code === 'noAnswer';
    if (error.code !== 'earlierWentThrough' || editId) return ticket.setRefusal(error);
    if (canBecome(error.earlier, terms)) return setEarlier(error.earlier);
    return setSent({ order: error.earlier, outcome: 'placedEarlier' });
  }

  return { send, sent, earlier, busy: placing.isLoading || editing.isLoading };
}
