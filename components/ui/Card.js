import { StyleSheet, View } from 'react-native';
import { cardSurface, colors, radius, spacing } from '../../styles/theme';
import Touchable from './Touchable';

export default function Card({ lead, label, style, ...props }) {
  const look = [styles.card, lead && styles.lead, style];
  if (props.onPress) return <Touchable label={label} style={look} {...props} />;
  return <View style={look} {...props} />;
}

const styles = StyleSheet.create({
  card: { ...cardSurface, gap: spacing.sm, padding: 14 },
  lead: { borderColor: colors.leadBorder, borderRadius: radius.xl, padding: spacing.lg },
});
