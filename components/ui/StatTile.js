import { isValidElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardSurface, spacing } from '../../styles/theme';
import AppText from './AppText';
import Hint from './Hint';
import Row from './Row';

export default function StatTile({ label, value, tone, caption, hint, testID }) {
  return (
    <View style={styles.tile} testID={testID}>
      <Row gap={4} between>
        <AppText variant="label" tone="teal" style={styles.label}>
          {label}
        </AppText>
        <Hint title={label} text={hint} />
      </Row>
      {isValidElement(value) ? (
        value
      ) : (
        <AppText numeric variant="strong" tone={tone}>
          {value}
        </AppText>
      )}
      {caption ? (
        <AppText variant="tiny" tone="dim">
          {caption}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { ...cardSurface, alignSelf: 'stretch', flex: 1, gap: 2, padding: spacing.md - 2 },
  label: { flexShrink: 1 },
});
