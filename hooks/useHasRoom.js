import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const ROOMY_HEIGHT = 660;

/** Whether the screen is tall enough, at this text size and with the keyboard as it is, to pin more. */
export default function useHasRoom() {
  const { height, fontScale } = useWindowDimensions();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  return !isTyping && height / fontScale >= ROOMY_HEIGHT;
}
