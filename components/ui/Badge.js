import { StyleSheet } from 'react-native';
import { colorOf, tint } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Row from './Row';

export default function Badge({ label, tone = 'muted', icon, style }) {
  return (
    <Row gap={3} style={[styles.badge, { backgroundColor: tint(colorOf(tone), 0.12) }, style]}>
      {icon ? <Icon name={icon} size={13} tone={tone} /> : null}
      <AppText variant="tiny" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: 6, paddingHorizontal: 7, paddingVertical: 2 },
});
