import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { changedFields } from '../rules/changedFields';
import { isRelative } from '../rules/ticket/fields';
import { fieldsOf } from '../rules/ticket/form';
import { reviewTicket } from '../rules/ticket/review';
import { changeForm, stepField } from '../rules/ticket/shortcuts';
import { termsOf } from '../rules/ticket/terms';
import useDebounced from './useDebounced';

// A field that is simply not filled in yet is no mistake until the order is sent.
const BLANK_CODES = ['numberMissing', 'conditionRequired', 'exitPriceRequired'];
const QUICK_TO_RETYPE = ['side', 'type', 'qty', 'limitPrice'];

/** The form that `open()` gives, reviewed against the live `setting` at every change. */
export default function useTicket(open, setting, { isEdit = false } = {}) {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const [refusal, setRefusal] = useState(null);
  const [opened] = useState(open);
  const [form, setForm] = useState(opened);

  const review = reviewTicket(form, setting);
  const terms = termsOf(review.draft);
  const [openedTerms] = useState(terms);
  const changes = changedFields(openedTerms, terms);
  // "1" and "1," are only on the way to "1,000", so a new problem waits for a pause in typing.
  const settledFields = useDebounced(Object.keys(review.problems).join()).split(',');

  function change(fields) {
    setForm((current) => changeForm(current, fields, setting));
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
    label: t(`ticket.${isRelative(form, name) ? 'relativeFields' : 'fields'}.${name}`),
    value: name === 'qty' ? review.qtyText : form[name],
    error: errorOf(name),
    onChangeText: (text) => change({ [name]: text }),
    onStep: (direction) => change(stepField(form, name, direction, review)),
  });

  const firstError = [...fieldsOf(form), 'validUntil', 'note'].map(errorOf).find(Boolean);

  return {
    form,
    setting,
    review,
    terms,
    /** The terms that differ from those it opened on. A term that was taken off is null. */
    changes,
    change,
    errorOf,
    field,
    isSendable: Object.keys(review.problems).length === 0,
    /** Why the last try did not go through, for beside the button: its field may be out of view. */
    failure: refusal?.message ?? (tried ? firstError : undefined),
    /** An order from another ticket, whose lost answer was found when this one was sent. */
    otherOrder: refusal?.earlier,
    /** A plain new order takes a moment to enter again. Anything more is worth a question. */
    isWorthKeeping: Object.keys(changes).some((name) => isEdit || !QUICK_TO_RETYPE.includes(name)),
    showProblems: () => setTried(true),
    setRefusal,
  };
}
