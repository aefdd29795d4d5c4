import { Text } from 'react-native';
import { fontFor } from '../../styles/fontFor';
import { colorOf, type } from '../../styles/theme';

// Tighter lines clip Thai tone marks.
const LINE_HEIGHT = 1.5;

export default function AppText({
  variant = 'body',
  tone = 'text',
  numeric = false,
  align,
  style,
  children,
  ...props
}) {
  const { size, weight } = type[variant];
  const look = {
    color: colorOf(tone),
    fontFamily: fontFor(String(children), weight, numeric),
    fontSize: size,
    lineHeight: Math.round(size * LINE_HEIGHT),
    textAlign: align,
  };
  return (
    <Text maxFontSizeMultiplier={1.6} style={[look, style]} {...props}>
      {children}
    </Text>
  );
}
