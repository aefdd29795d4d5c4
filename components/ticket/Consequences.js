import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import AppText from '../ui/AppText';
import Change from '../ui/Change';
import Row from '../ui/Row';
import ComingEvents from './ComingEvents';
import Remark from './Remark';

/** What the order would gain or lose, and what about it is probably not meant. */
export default function Consequences({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { review, setting } = ticket;
  const figures = {
    last: format.baht(toBaht(setting.quote.last)),
    budget: format.bahtShort(toBaht(setting.follow?.budgetLeft)),
  };

  return (
    <>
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
    </>
  );
}

const styles = StyleSheet.create({
  outcome: { flex: 1 },
});
