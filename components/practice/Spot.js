import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpotsContext } from '../../hooks/useInPractice';
import { colors, radius, tint } from '../../styles/theme';

/** Names a control, so that a lesson can put a ring around it. `grow` is for one that fills a row. */
export default function Spot({ name, grow, children }) {
  const spots = useContext(SpotsContext);
  if (!spots) return children;
  return (
    <View style={grow && styles.grow}>
      {children}
      {spots.includes(name) && <View testID={`spot-${name}`} style={styles.ring} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, flexDirection: 'row' },
  ring: {
    borderColor: colors.gold,
    borderRadius: radius.lg,
    borderWidth: 2,
    boxShadow: `0 0 14px ${tint(colors.gold, 0.55)}`,
    inset: -5,
    pointerEvents: 'none',
    position: 'absolute',
  },
});
