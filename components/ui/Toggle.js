import { Platform, StyleSheet, Switch } from 'react-native';
import { colors } from '../../styles/theme';

const webThumb = Platform.select({ web: { activeThumbColor: colors.text } });

export default function Toggle({ label, value, onChange, ...props }) {
  return (
    <Switch
      aria-label={label}
      value={Boolean(value)}
      onValueChange={onChange}
      hitSlop={10}
      thumbColor={colors.text}
      trackColor={{ false: colors.dim, true: colors.violet }}
      style={styles.toggle}
      {...webThumb}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ toggle: Platform.select({ web: { height: 26 }, default: {} }) });
