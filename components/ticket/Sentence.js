import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { sentenceOf } from '../orders/orderText';
import AppText from '../ui/AppText';

export default function Sentence({ ticket: { terms, review } }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <AppText variant="label" tone={review.isComplete ? 'text' : 'dim'} testID="ticket-sentence">
      {review.isComplete ? sentenceOf(terms, t, format) : t('ticket.incomplete')}
    </AppText>
  );
}
