import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import { KIND_LOOKS } from './NewsRow';

/** A coming results day or XD day, with the time at which the price will move. */
export default function EventRow({ event, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, symbol, at, perShare } = event;
  return (
    <Card testID="calendar-event" style={styles.card} onPress={onOpen && (() => onOpen(symbol))}>
      <View style={styles.when}>
        <AppText variant="strong">{format.day(at)}</AppText>
        <AppText numeric variant="tiny" tone="dim">
          {format.time(at)}
        </AppText>
      </View>
      <View style={styles.what}>
        <AppText variant="strong">{symbol}</AppText>
        <AppText variant="caption" tone="muted">
          {t(`news.coming.${kind}`, { perShare: format.baht(perShare) })}
        </AppText>
      </View>
      <Icon name={KIND_LOOKS[kind].icon} tone={KIND_LOOKS[kind].tone} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', paddingVertical: spacing.sm },
  when: { minWidth: 64 },
  what: { flex: 1 },
});
