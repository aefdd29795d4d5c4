import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colorOf, colors } from '../../styles/theme';
import { ANIMALS, ROBOTS } from './avatarArt';

const FILLS = ['#5B39A8', '#0F766E', '#1D4ED8', '#B45309', '#BE185D', '#4338CA', '#0E7490'];
const INKS = { light: colors.text, shade: colors.silver, dark: colors.ground };
const RING = 2;

const hashOf = (name) =>
  [...name].reduce((hash, letter) => (hash * 31 + letter.codePointAt(0)) % 1_000_003, 0);

/** A face and a colour that follow from the name: an animal, or a robot for a simulated Master. */
export default memo(function Avatar({ name, simulated, size = 40, ring }) {
  const pick = (choices) => choices[hashOf(name) % choices.length];
  const look = {
    backgroundColor: name ? pick(FILLS) : colors.raised,
    borderColor: colorOf(ring ?? 'outline'),
    borderRadius: size / 2,
    height: size,
    width: size,
  };
  return (
    <View aria-hidden style={[styles.circle, look]}>
      {name ? (
        <Svg viewBox="0 0 40 40" width={size - 2 * RING} height={size - 2 * RING}>
          {pick(simulated ? ROBOTS : ANIMALS).map(([ink, path]) => (
            <Path key={path} d={path} fill={INKS[ink] ?? colors[ink]} />
          ))}
        </Svg>
      ) : null}
    </View>
  );
});

const styles = StyleSheet.create({ circle: { borderWidth: RING } });
