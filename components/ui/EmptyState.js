import { StyleSheet, View } from 'react-native';
import { colors, spacing, tint } from '../../styles/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';

export default function EmptyState({ icon, title, text, action, onAction }) {
  return (
    <View style={styles.empty}>
      <View style={styles.disc}>
        <Icon name={icon ?? 'tray'} size={30} tone="accent" />
      </View>
      <AppText variant="strong" align="center">
        {title}
      </AppText>
      {text ? (
        <AppText variant="caption" tone="muted" align="center">
          {text}
        </AppText>
      ) : null}
      {action ? <Button small title={action} style={styles.action} onPress={onAction} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', gap: spacing.sm, padding: spacing.xl },
  disc: {
    alignItems: 'center',
    backgroundColor: tint(colors.violet),
    borderRadius: 32,
    height: 64,
    justifyContent: 'center',
    width: 64,
  },
  action: { marginTop: spacing.xs, paddingHorizontal: spacing.xl },
});
