import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { colors, tint, toneOf } from '../../styles/theme';
import AppText from './AppText';

/** A gain or loss. It always has its sign, so colour is never the only cue. */
export default function Change({
  value,
  kind = 'percent',
  variant = 'label',
  pill,
  style,
  ...props
}) {
  const format = useFormat();
  const tone = toneOf(Number(value?.toFixed(2)));
  const wash = pill && [styles.pill, { backgroundColor: tint(colors[tone], 0.12) }];
  return (
    <AppText numeric variant={variant} tone={tone} style={[wash, style]} {...props}>
      {kind === 'baht' ? format.signedBaht(value) : format.signedPercent(value)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  pill: {
    borderRadius: 8,
    minWidth: 70,
    overflow: 'hidden',
    paddingHorizontal: 8,
    paddingVertical: 3,
    textAlign: 'center',
  },
});
