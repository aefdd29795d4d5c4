import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing, tint } from '../../styles/theme';
import AppText from './AppText';
import Avatar from './Avatar';
import Badge from './Badge';
import Card from './Card';
import Icon from './Icon';
import Row from './Row';

const PLACES = [
  { index: 1, icon: 'medal', tone: 'silver' },
  { index: 0, icon: 'crown', tone: 'gold' },
  { index: 2, icon: 'medal', tone: 'bronze' },
];

function Step({ entry, place, onPress }) {
  const first = place.index === 0;
  return (
    <Card
      onPress={onPress && (() => onPress(entry))}
      style={[styles.step, first && styles.first, entry.mine && styles.mine]}
    >
      <Row gap={2}>
        <Icon name={place.icon} size={20} tone={place.tone} />
        <AppText numeric variant="label" tone={place.tone}>
          {entry.rank ?? place.index + 1}
        </AppText>
      </Row>
      <Avatar
        name={entry.name}
        simulated={entry.simulated}
        size={first ? 62 : 50}
        ring={place.tone}
      />
      <AppText variant="label" align="center" numberOfLines={2}>
        {entry.name}
      </AppText>
      <AppText numeric variant="label" tone={entry.valueTone ?? 'gold'} align="center">
        {entry.value}
      </AppText>
      {entry.caption ? (
        <AppText variant="tiny" tone="muted" align="center">
          {entry.caption}
        </AppText>
      ) : null}
      {entry.extra}
      {entry.badge ? <Badge label={entry.badge} tone="accent" /> : null}
    </Card>
  );
}

export default function Podium({ entries, onPress }) {
  if (entries.length === 0) return null;
  return (
    <Row align="flex-end">
      {PLACES.map((place) => (
        <View key={place.index} style={styles.slot}>
          {entries[place.index] && (
            <Step entry={entries[place.index]} place={place} onPress={onPress} />
          )}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1 },
  step: {
    alignItems: 'center',
    borderRadius: radius.lg,
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
  first: { borderColor: tint(colors.gold, 0.5), paddingVertical: 20 },
  mine: { backgroundColor: tint(colors.violet) },
});
