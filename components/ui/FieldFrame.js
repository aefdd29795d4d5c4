import { StyleSheet, View } from 'react-native';
import { colors, radius, spacing } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';

/** The label, box and message that every kind of field shares. `beside` stands left of the box. */
export default function FieldFrame({
  label,
  beside,
  error,
  help,
  focused,
  disabled,
  style,
  children,
}) {
  return (
    <View style={[styles.frame, style]}>
      {label ? (
        <AppText variant="label" tone="muted">
          {label}
        </AppText>
      ) : null}
      <Row>
        {beside ? <View style={styles.beside}>{beside}</View> : null}
        <Row
          gap={beside ? 0 : undefined}
          style={[
            styles.box,
            focused && styles.focused,
            error ? styles.refused : null,
            disabled && styles.disabled,
          ]}
        >
          {children}
        </Row>
      </Row>
      {error || help ? (
        <AppText variant="caption" tone={error ? 'down' : 'dim'} role={error ? 'alert' : undefined}>
          {error || help}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  beside: { flex: 4 },
  box: {
    backgroundColor: colors.cardAlt,
    borderColor: colors.outline,
    borderRadius: radius.md,
    borderWidth: 1,
    flex: 5,
    minHeight: 52,
    paddingHorizontal: 14,
  },
  focused: { borderColor: colors.accent },
  refused: { borderColor: colors.down },
  disabled: { backgroundColor: 'transparent', borderColor: colors.hairline },
});
