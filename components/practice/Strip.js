import { StyleSheet, View } from 'react-native';
import { colors, spacing, tint } from '../../styles/theme';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** A message under the room's bar, with an `action` beside it or more `below`. Read out unless `quiet`. */
export default function Strip({ icon, tone = 'gold', action, below, quiet, testID, children }) {
  return (
    <View testID={testID} style={styles.strip}>
      <Row gap={10}>
        <Icon name={icon} tone={tone} />
        <View aria-live={quiet ? 'off' : 'polite'} style={styles.words}>
          {children}
        </View>
        {action}
      </Row>
      {below}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    backgroundColor: colors.raised,
    borderBottomColor: tint(colors.gold, 0.4),
    borderBottomWidth: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  words: { flex: 1, minWidth: 0 },
});
