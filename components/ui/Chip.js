import { StyleSheet, View } from 'react-native';
import { colorOf, colors, radius, sizes, spacing, tint } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

export default function Chip({ label, selected, icon, tone = 'accent', ...props }) {
  const color = colorOf(tone);
  const textTone = selected ? tone : 'muted';
  return (
    <Touchable
      aria-pressed={selected}
      accessibilityState={{ selected }}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, selected && { backgroundColor: tint(color), borderColor: color }]}>
        {icon ? <Icon name={icon} size={16} tone={textTone} /> : null}
        <AppText variant="label" tone={textTone} numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', minHeight: sizes.touch, minWidth: sizes.touch },
  chip: {
    alignItems: 'center',
    backgroundColor: colors.card,
    borderColor: colors.outline,
    borderRadius: radius.pill,
    borderWidth: 1,
    flexDirection: 'row',
    gap: spacing.xs,
    justifyContent: 'center',
    minHeight: 36,
    paddingHorizontal: spacing.md,
  },
});
