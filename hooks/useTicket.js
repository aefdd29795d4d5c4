import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { calendarFor } from '../rules/calendar';
import { toSatang } from '../rules/money';
import { draftOf, draftOfLink, fieldsOf, formOf } from '../rules/ticket/form';
import { meansFromApi, quoteFromApi, reviewTicket } from '../rules/ticket/review';
import { openForm, stepField } from '../rules/ticket/shortcuts';
import useDebounced from './useDebounced';

// A field that is simply not filled in yet is no mistake until the order is sent.
const BLANK_CODES = ['numberMissing', 'conditionRequired', 'exitPriceRequired'];

/** The ticket's form, reviewed against the live quote and portfolio at every change. */
export default function useTicket({ link, quote, portfolio, edited }) {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const [refusal, setRefusal] = useState(null);

  const setting = {
    quote: quoteFromApi(quote),
    means: meansFromApi(portfolio, quote.symbol, edited),
    calendar: calendarFor(quote.market.hours),
    now: new Date(quote.market.now),
    highWater: toSatang(Math.max(edited?.highWater ?? 0, quote.last)),
  };
  const [opened] = useState(() =>
    edited ? formOf(draftOf(edited)) : openForm(draftOfLink(link), setting),
  );
  const [form, setForm] = useState(opened);
  const review = reviewTicket(form, setting);
  // "1" and "1," are only on the way to "1,000", so a new problem waits for a pause in typing.
  const settledFields = useDebounced(Object.keys(review.problems).join()).split(',');

  function change(changes) {
    setForm((current) => ({ ...current, ...changes, ...(changes.qty && { qtyIsChosen: true }) }));
    setRefusal(null);
    setTried(false);
  }

  function errorOf(name) {
    const problem = review.problems[name];
    const isDue = tried || (settledFields.includes(name) && !BLANK_CODES.includes(problem?.code));
    if (problem && isDue) return t(`errors.${problem.code}`, problem.params);
    return refusal?.field === name ? refusal.message : undefined;
  }

  const field = (name) => ({
    label: t(`ticket.fields.${name}`),
    value: form[name],
    error: errorOf(name),
    onChangeText: (text) => change({ [name]: text }),
    numeric: true,
    selectTextOnFocus: true,
  });

  const firstError = [...fieldsOf(form), 'validUntil'].map(errorOf).find(Boolean);

  return {
    form,
    setting,
    review,
    change,
    errorOf,
    field,
    stepper: (name) => ({
      ...field(name),
      onStep: (direction) => change(stepField(form, name, direction, setting.quote)),
    }),
    /** Why the last try did not go through, for beside the button: its field may be out of view. */
    failure: refusal?.message ?? (tried ? firstError : undefined),
    /** A plain new order takes a moment to enter again. Conditions and edits are worth a question. */
    isWorthKeeping:
      (edited || form.type === 'conditional') &&
      fieldsOf(form).some((name) => form[name] !== opened[name]),
    showProblems: () => setTried(true),
    setRefusal,
  };
}
