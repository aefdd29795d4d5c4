import { useEffect } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

const SPRING = { duration: 260, dampingRatio: 1 };

export default function SlideInMotion({ from, style, ...props }) {
  const offset = useSharedValue(from);
  useEffect(() => {
    offset.set(withSpring(0, SPRING));
  }, [offset]);
  const motion = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return <Animated.View style={[style, motion]} {...props} />;
}
