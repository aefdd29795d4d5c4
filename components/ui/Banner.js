import { StyleSheet } from 'react-native';
import { colorOf, radius, spacing, tint } from '../../styles/theme';
import AppText from './AppText';
import Button from './Button';
import Icon from './Icon';
import Row from './Row';

const ICONS = { down: 'alert-circle-outline', up: 'check-circle-outline' };

export default function Banner({ text, tone = 'gold', icon, action, onAction, style, ...props }) {
  if (!text) return null;
  return (
    <Row
      role={tone === 'down' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: tint(colorOf(tone), 0.12) }, style]}
      {...props}
    >
      <Icon name={icon ?? ICONS[tone] ?? 'information-outline'} size={18} tone={tone} />
      <AppText variant="caption" style={styles.text}>
        {text}
      </AppText>
      {action ? (
        <Button small variant="secondary" title={action} style={styles.action} onPress={onAction} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { borderRadius: radius.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  text: { flex: 1 },
  action: { marginRight: -spacing.xs },
});
