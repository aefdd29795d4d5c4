import { StyleSheet, View } from 'react-native';
import { colorOf, colors } from '../../styles/theme';

export default function ProgressBar({ value, tone = 'teal', label }) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  const spoken = label && {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': percent,
  };
  return (
    <View style={styles.track} {...spoken}>
      <View style={[styles.fill, { backgroundColor: colorOf(tone), width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.outline, borderRadius: 3, height: 6, overflow: 'hidden' },
  fill: { borderRadius: 3, height: 6 },
});
