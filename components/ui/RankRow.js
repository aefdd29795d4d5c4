import { StyleSheet, View } from 'react-native';
import { colors, spacing, tint } from '../../styles/theme';
import AppText from './AppText';
import Avatar from './Avatar';
import Badge from './Badge';
import Card from './Card';
import Row from './Row';

export default function RankRow({
  rank,
  name,
  value,
  valueTone = 'gold',
  caption,
  badge,
  mine,
  right,
  onPress,
  testID,
}) {
  return (
    <Card onPress={onPress} testID={testID} style={[styles.row, mine && styles.mine]}>
      <AppText numeric variant="strong" tone="muted" align="center" style={styles.rank}>
        {rank ?? '–'}
      </AppText>
      <Avatar name={name} />
      <View style={styles.words}>
        <Row gap={6} wrap style={styles.nameLine}>
          <AppText variant="strong" numberOfLines={1}>
            {name}
          </AppText>
          {badge ? <Badge label={badge} /> : null}
        </Row>
        {caption ? (
          <AppText variant="caption" tone="muted">
            {caption}
          </AppText>
        ) : null}
      </View>
      {value == null ? null : (
        <AppText numeric variant="strong" tone={valueTone}>
          {value}
        </AppText>
      )}
      {right}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', minHeight: 66, padding: spacing.md },
  mine: { backgroundColor: tint(colors.violet), borderColor: colors.leadBorder },
  rank: { minWidth: 20 },
  words: { flex: 1 },
  nameLine: { rowGap: 0 },
});
