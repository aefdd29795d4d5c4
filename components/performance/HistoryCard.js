import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Row from '../ui/Row';

/** A sale or a dividend. One from before `since`, the last reset, is marked as not counting. */
export default function HistoryCard({ symbol, amount, badge, detail, note, at, since, onPress }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row between>
        <Row wrap gap={6} style={styles.what}>
          <AppText variant="strong">{symbol}</AppText>
          {badge ? <Badge label={badge} tone="accent" /> : null}
          {at <= since && <Badge label={t('performance.beforeReset')} tone="dim" />}
        </Row>
        <Change value={amount} kind="baht" variant="strong" />
      </Row>
      <Row between wrap gap={2}>
        <AppText variant="caption" tone="muted">
          {detail}
        </AppText>
        <AppText variant="tiny" tone="dim">
          {format.date(at)}
        </AppText>
      </Row>
      {note ? <AppText variant="caption">{`“${note}”`}</AppText> : null}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 2 }, what: { flex: 1 } });
