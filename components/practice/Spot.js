import { createContext, useContext, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { SpotsContext } from '../../hooks/useInPractice';
import { colors, radius, tint } from '../../styles/theme';

const ROOM_ABOVE = 120;

/** The ref of the ScrollView that its children are in. */
export const ScrollerContext = createContext(null);

/** A step's first control is scrolled into view, since on a small phone it may lie below the fold. */
function Ring({ name, isFirst }) {
  const ring = useRef(null);
  const scroller = useContext(ScrollerContext);
  function reveal() {
    const scrollView = scroller?.current;
    if (!isFirst || !scrollView) return;
    ring.current?.measureLayout(scrollView.getInnerViewRef(), (_x, y) =>
      scrollView.scrollTo({ y: Math.max(0, y - ROOM_ABOVE) }),
    );
  }
  return <View ref={ring} testID={`spot-${name}`} style={styles.ring} onLayout={reveal} />;
}

/** Names a control, so that a lesson can put a ring around it. `grow` is for one that fills a row. */
export default function Spot({ name, grow, children }) {
  const spots = useContext(SpotsContext);
  if (!spots) return children;
  return (
    <View style={grow && styles.grow}>
      {children}
      {spots.includes(name) && <Ring name={name} isFirst={name === spots[0]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1, flexDirection: 'row' },
  ring: {
    borderColor: colors.gold,
    borderRadius: radius.lg,
    borderWidth: 2,
    bottom: -5,
    boxShadow: `0 0 14px ${tint(colors.gold, 0.55)}`,
    left: -7,
    pointerEvents: 'none',
    position: 'absolute',
    right: -7,
    top: -5,
  },
});
