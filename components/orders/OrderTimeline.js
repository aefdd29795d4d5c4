import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { colors, radius, spacing, tint } from '../../styles/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';

const LOOKS = {
  placed: { icon: 'send', tone: 'accent' },
  armed: { icon: 'shield-check-outline', tone: 'accent' },
  edited: { icon: 'pencil-outline', tone: 'muted' },
  triggered: { icon: 'flash', tone: 'gold' },
  filled: { icon: 'check', tone: 'up' },
  rejected: { icon: 'alert-outline', tone: 'down' },
  cancelled: { icon: 'close', tone: 'dim' },
  expired: { icon: 'clock-outline', tone: 'dim' },
};

function detailOf({ event, price, volume, reason, fields }, t, format) {
  if (event === 'edited') return fields.map((field) => t(`ticket.fields.${field}`)).join(', ');
  if (price == null) return reason;
  const figures = { price: format.baht(price), volume: format.number(volume) };
  return t(event === 'filled' ? 'orders.timeline.at' : 'orders.timeline.byQuote', figures);
}

export default function OrderTimeline({ events }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <View role="list">
      {events.map((entry, index) => {
        const { icon, tone } = LOOKS[entry.event];
        const detail = detailOf(entry, t, format);
        const isLast = index === events.length - 1;
        return (
          <View key={index} role="listitem" style={styles.event}>
            <View style={styles.rail}>
              <View style={[styles.dot, { backgroundColor: tint(colors[tone]) }]}>
                <Icon name={icon} size={16} tone={tone} />
              </View>
              {!isLast && <View style={styles.line} />}
            </View>
            <View style={[styles.words, !isLast && styles.spaced]}>
              <AppText variant="strong">{t(`orders.events.${entry.event}`)}</AppText>
              {detail ? <AppText tone="muted">{detail}</AppText> : null}
              <AppText variant="caption" tone="dim">
                {format.date(entry.at)} {format.clock(entry.at)}
              </AppText>
            </View>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  event: { flexDirection: 'row', gap: spacing.md },
  rail: { alignItems: 'center' },
  dot: {
    alignItems: 'center',
    borderRadius: radius.pill,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
  line: { backgroundColor: colors.outline, flex: 1, width: 1 },
  words: { flex: 1, paddingTop: 2 },
  spaced: { paddingBottom: spacing.lg },
});
