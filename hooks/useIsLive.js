import { useIsFocused } from '@react-navigation/native';
import useForeground from './useForeground';

/** Whether someone can see this screen. */
export default function useIsLive() {
  const focused = useIsFocused();
  return useForeground() && focused;
}
