import { nanoid } from '@reduxjs/toolkit';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changesOf, termsOf } from '../rules/ticket/form';
import { useEditOrderMutation, usePlaceOrderMutation } from '../store/ordersApi';

const isRefusal = (error) => error.status >= 400 && error.status < 500;

/**
 * Sends the ticket; `sent` is the order once there is one. A ticket keeps one idempotency key for life,
 * so it places one order at most, whatever is tapped or changed after an answer is lost.
 */
export default function useSendTicket(ticket, { alertId, editId }) {
  const { t } = useTranslation();
  // Not crypto.randomUUID, which a browser withholds from a page served over plain HTTP.
  const [key] = useState(nanoid);
  const [sent, setSent] = useState(null);
  const [placeOrder, placing] = usePlaceOrderMutation();
  const [editOrder, editing] = useEditOrderMutation();
  const inFlight = useRef(false);
  const unanswered = useRef(null);

  async function send() {
    const terms = termsOf(ticket.review.draft);
    // If the lost request did place the order, it now holds the very cash that the check misses.
    const isRetry = unanswered.current === JSON.stringify(terms);
    if (Object.keys(ticket.review.problems).length > 0 && !isRetry) return ticket.showProblems();
    if (inFlight.current) return undefined;

    inFlight.current = true;
    const { data: order, error } = await (editId
      ? editOrder({ id: editId, changes: changesOf(terms) })
      : placeOrder({ terms, key, alertId }));
    if (order) return setSent(order);

    inFlight.current = false;
    if (isRefusal(error)) return ticket.setRefusal(error);
    unanswered.current = JSON.stringify(terms);
    return ticket.setRefusal({ message: t('ticket.noAnswer') });
  }

  return { send, sent, busy: placing.isLoading || editing.isLoading };
}
