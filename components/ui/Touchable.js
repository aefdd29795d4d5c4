import { useState } from 'react';
import { Animated, Platform, Pressable } from 'react-native';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const SPRING = { speed: 40, bounciness: 8, useNativeDriver: Platform.OS !== 'web' };

export default function Touchable({ label, role = 'button', style, ...props }) {
  const [scale] = useState(() => new Animated.Value(1));
  const springTo = (toValue) => () => Animated.spring(scale, { ...SPRING, toValue }).start();
  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      onPressIn={springTo(0.96)}
      onPressOut={springTo(1)}
      style={[style, { transform: [{ scale }] }]}
      {...props}
    />
  );
}
