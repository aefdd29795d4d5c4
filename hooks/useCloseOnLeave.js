import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

/** Closes a sheet or dialog when its screen is left, as the browser's back button can do. */
export default function useCloseOnLeave(visible, onClose) {
  // Absent on the screens that come before the navigator.
  const navigation = useContext(NavigationContext);
  useEffect(() => {
    if (visible) return navigation?.addListener('blur', () => onClose());
    return undefined;
  }, [navigation, onClose, visible]);
}
