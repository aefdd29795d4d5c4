import { useNavigation } from '@react-navigation/native';
import { startTransition, useEffect, useState } from 'react';
import useForeground from './useForeground';

/** Whether someone can see this screen. */
export default function useIsLive() {
  const navigation = useNavigation();
  const [focused, setFocused] = useState(navigation.isFocused);

  // Not useIsFocused: with it, a covered screen renders again before the new one can be drawn.
  useEffect(() => {
    const follow = () => startTransition(() => setFocused(navigation.isFocused()));
    const stops = ['focus', 'blur'].map((event) => navigation.addListener(event, follow));
    follow();
    return () => stops.forEach((stop) => stop());
  }, [navigation]);

  return useForeground() && focused;
}
