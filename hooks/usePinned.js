import { useEffect, useState } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';

const HEIGHT_NEEDED = { sentence: 540, consequences: 660 };

/** What the ticket has room to pin above its button, at this text size and with the keyboard as it is. */
export default function usePinned() {
  const { height, fontScale } = useWindowDimensions();
  const [isTyping, setIsTyping] = useState(false);

  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setIsTyping(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsTyping(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  const room = isTyping ? 0 : height / fontScale;
  return {
    sentence: room >= HEIGHT_NEEDED.sentence,
    consequences: room >= HEIGHT_NEEDED.consequences,
  };
}
