import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';

export default function Figures({ items }) {
  return (
    <Row gap={0} align="stretch">
      {items.map(({ label, value, tone, testID }, index) => (
        <View key={label} testID={testID} style={[styles.figure, index > 0 && styles.divided]}>
          <AppText numeric variant="strong" tone={tone} align="center">
            {value}
          </AppText>
          <AppText variant="tiny" tone="muted" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
  divided: { borderLeftColor: colors.hairline, borderLeftWidth: 1 },
});
