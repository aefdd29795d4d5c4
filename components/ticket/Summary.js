import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import { sentenceOf } from '../orders/orderText';
import AppText from '../ui/AppText';
import Change from '../ui/Change';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import ComingEvents from './ComingEvents';
import Remark from './Remark';

/** The order in one sentence, what it would gain or lose, and what about it is probably not meant. */
export default function Summary({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { terms, review, setting } = ticket;
  const figures = {
    last: format.baht(toBaht(setting.quote.last)),
    budget: format.bahtShort(toBaht(setting.follow?.budgetLeft)),
  };

  return (
    <Stack gap={2}>
      <AppText variant="label" tone={review.isComplete ? 'text' : 'dim'} testID="ticket-sentence">
        {review.isComplete ? sentenceOf(terms, t, format) : t('ticket.incomplete')}
      </AppText>
      {review.outcomes.map(({ name, price, profit }) => (
        <Row key={name} between testID={`ticket-outcome-${name}`}>
          <AppText variant="caption" tone="muted" style={styles.outcome}>
            {t(`ticket.outcomes.${name}`, { price: format.baht(toBaht(price)) })}
          </AppText>
          <Change kind="baht" value={toBaht(profit)} />
        </Row>
      ))}
      {review.warnings.map((name) => (
        <Remark
          key={name}
          icon="alert-outline"
          tone="gold"
          text={t(`ticket.warnings.${name}`, figures)}
        />
      ))}
      {review.isComplete && <ComingEvents ticket={ticket} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  outcome: { flex: 1 },
});
