import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import { termsOf } from '../../rules/ticket/form';
import { sentenceOf } from '../orders/orderText';
import TriggerChart from '../orders/TriggerChart';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

function Note({ icon, tone, text }) {
  return (
    <Row align="flex-start">
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="caption" tone={tone} style={styles.note}>
        {text}
      </AppText>
    </Row>
  );
}

/** The order in plain words and on a chart, with whatever about it may surprise. */
export default function ReadBack({ ticket, quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, isComplete, expiresAt, price, warnings } = ticket.review;
  const terms = { ...termsOf(draft), highWater: toBaht(ticket.setting.highWater) };

  return (
    <Card lead>
      <AppText variant="strong" tone={isComplete ? 'text' : 'dim'} testID="ticket-sentence">
        {isComplete ? sentenceOf(terms, t, format) : t('ticket.incomplete')}
      </AppText>
      {isComplete && <TriggerChart order={terms} quote={quote} />}
      {warnings.map((name) => (
        <Note key={name} icon="alert-outline" tone="gold" text={t(`ticket.warnings.${name}`)} />
      ))}
      {isComplete && draft.type === 'conditional' && (
        <Note
          icon="calculator-variant-outline"
          tone="muted"
          text={t('ticket.estimatedAt', { price: format.baht(toBaht(price)) })}
        />
      )}
      {expiresAt && (draft.type !== 'market' || !quote.market.open) && (
        <Note
          icon="clock-outline"
          tone="muted"
          text={t('ticket.expires', { day: format.date(expiresAt), time: format.time(expiresAt) })}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
});
