import { useEffect, useRef, useState } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useInPractice from '../../hooks/useInPractice';
import { colors, tint } from '../../styles/theme';
import AppText from '../ui/AppText';

const FADE = { toValue: 0, duration: 700, useNativeDriver: Platform.OS !== 'web' };

/** A price that flashes green or red when it moves. */
export default function FlashingPrice({ symbol, price, variant = 'strong', testID }) {
  const format = useFormat();
  const [washes] = useState(() => ({ up: new Animated.Value(0), down: new Animated.Value(0) }));
  const shown = useRef({ symbol, price });
  // In the practice room every price moves every time, so the flashing would never end.
  const isStill = useInPractice();

  useEffect(() => {
    const before = shown.current;
    shown.current = { symbol, price };
    // The list reuses a row for another symbol as it scrolls, and that is no move.
    if (isStill || before.symbol !== symbol || before.price === price) return;
    const wash = washes[price > before.price ? 'up' : 'down'];
    wash.setValue(1);
    Animated.timing(wash, FADE).start();
  }, [symbol, price, washes, isStill]);

  return (
    <View>
      {Object.entries(washes).map(([tone, opacity]) => (
        <Animated.View key={tone} style={[styles.wash, styles[tone], { opacity }]} />
      ))}
      <AppText numeric variant={variant} testID={testID}>
        {format.price(price)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wash: { borderRadius: 6, bottom: 0, left: -5, position: 'absolute', right: -5, top: 0 },
  up: { backgroundColor: tint(colors.up, 0.3) },
  down: { backgroundColor: tint(colors.down, 0.3) },
});
