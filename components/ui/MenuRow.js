import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';

export default function MenuRow({ icon, label, value, tone = 'text', ...props }) {
  return (
    <Card style={styles.row} {...props}>
      <Icon name={icon} tone={tone} />
      <AppText variant="strong" tone={tone} style={styles.label}>
        {label}
      </AppText>
      {value == null ? null : (
        <AppText variant="caption" tone="muted" numberOfLines={1} style={styles.value}>
          {value}
        </AppText>
      )}
      <Icon name="chevron-right" tone="muted" />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: spacing.md, minHeight: sizes.button },
  label: { flex: 1 },
  value: { maxWidth: '40%' },
});
