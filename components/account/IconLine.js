import { StyleSheet, View } from 'react-native';
import { colorOf, radius, sizes, tint } from '../../styles/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** An icon on a tinted square, with a title and a line under it. */
export default function IconLine({ icon, tone, title, text, children }) {
  return (
    <Row gap={12}>
      <View style={[styles.square, { backgroundColor: tint(colorOf(tone)) }]}>
        <Icon name={icon} tone={tone} />
      </View>
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        <AppText variant="caption" tone="muted">
          {text}
        </AppText>
      </View>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  square: {
    alignItems: 'center',
    borderRadius: radius.md,
    height: sizes.touch,
    justifyContent: 'center',
    width: sizes.touch,
  },
  words: { flex: 1 },
});
