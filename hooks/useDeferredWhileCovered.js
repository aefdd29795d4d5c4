import { NavigationContext } from '@react-navigation/native';
import { useContext, useDeferredValue } from 'react';

/** The value at once on the screen in view, and only when there is time on one that is covered. */
export default function useDeferredWhileCovered(value) {
  const navigation = useContext(NavigationContext);
  const deferred = useDeferredValue(value);
  return navigation?.isFocused() === false ? deferred : value;
}
