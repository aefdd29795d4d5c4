import { StyleSheet, View } from 'react-native';
import { colors } from '../../styles/theme';

/** Dims the screen behind a sheet or dialog. It takes no focus: each has its own close button. */
export default function Backdrop({ onPress }) {
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.backdrop]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress?.()}
    />
  );
}

const styles = StyleSheet.create({ backdrop: { backgroundColor: colors.backdrop } });
