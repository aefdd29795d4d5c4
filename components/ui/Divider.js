import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';

export default function Divider() {
  return <View style={styles.line} />;
}

const styles = StyleSheet.create({ line: { backgroundColor: colors.hairline, height: 1 } });
