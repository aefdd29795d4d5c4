import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

export default function Remark({ icon, tone = 'muted', text, testID, children }) {
  return (
    <Row align="flex-start" testID={testID}>
      <Icon name={icon} size={18} tone={tone} />
      <AppText variant="caption" tone={tone} style={styles.text}>
        {text}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
