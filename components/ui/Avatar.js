import { StyleSheet, View } from 'react-native';
import { colorOf, colors } from '../../styles/theme';
import AppText from './AppText';

const FILLS = ['#5B39A8', '#0F766E', '#1D4ED8', '#B45309', '#BE185D', '#4338CA', '#0E7490'];
// Thai writes these vowels before the consonant that a name is known by.
const LEADING_VOWEL = /^[เแโใไ]/;

function initialsOf(name) {
  const words = name.trim().split(/[\s._-]+/);
  const initials = words.slice(0, 2).map((word) => [...word.replace(LEADING_VOWEL, '')][0] ?? '');
  return initials.join('').toUpperCase() || '?';
}

const fillOf = (name) =>
  FILLS[[...name].reduce((sum, letter) => sum + letter.codePointAt(0), 0) % FILLS.length];

export default function Avatar({ name, size = 40, ring }) {
  const look = {
    backgroundColor: name ? fillOf(name) : colors.raised,
    borderColor: colorOf(ring ?? 'outline'),
    borderRadius: size / 2,
    height: size,
    width: size,
  };
  const letters = { fontSize: size * 0.38, lineHeight: size * 0.6 };
  return (
    <View aria-hidden style={[styles.circle, look]}>
      <AppText variant="strong" allowFontScaling={false} style={letters}>
        {initialsOf(name ?? '')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', borderWidth: 2, justifyContent: 'center' },
});
