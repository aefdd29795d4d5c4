import { StyleSheet, View } from 'react-native';
import { cardSurface, colors, radius, sizes } from '../../styles/theme';
import AppText from './AppText';
import Touchable from './Touchable';

const CHOSEN = {
  plain: { fill: colors.selected, text: 'text' },
  up: { fill: colors.up, text: 'onBright' },
  down: { fill: colors.downFill, text: 'text' },
};
const UNCHOSEN = { fill: 'transparent', text: 'muted' };
// Segments are of one width while that fits a small phone, and otherwise as wide as their words.
const LETTERS_ACROSS = 30;

export default function Segmented({ options, value, onChange, label, small, disabled, style }) {
  const even = options.every((option) => option.label.length * options.length <= LETTERS_ACROSS);
  return (
    <View role="tablist" aria-label={label} style={[styles.track, small && styles.bare, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        const { fill, text } = chosen ? (CHOSEN[option.tone] ?? CHOSEN.plain) : UNCHOSEN;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            style={[styles.target, even && styles.even]}
          >
            <View style={[styles.segment, small && styles.small, { backgroundColor: fill }]}>
              <AppText variant="label" tone={text} align="center" numberOfLines={2}>
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { ...cardSurface, backgroundColor: colors.cardAlt, flexDirection: 'row', padding: 1 },
  bare: { backgroundColor: 'transparent', borderWidth: 0, padding: 0 },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    padding: 3,
  },
  even: { flexBasis: 0 },
  segment: {
    borderRadius: radius.sm,
    justifyContent: 'center',
    minHeight: 38,
    paddingHorizontal: 6,
  },
  small: { minHeight: 30, paddingHorizontal: 2 },
});
