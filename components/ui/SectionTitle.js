import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import AppText from './AppText';
import Button from './Button';
import Hint from './Hint';
import Row from './Row';

export default function SectionTitle({ title, action, onAction, hint }) {
  return (
    <Row style={styles.row}>
      <AppText variant="strong" tone="teal" role="heading" aria-level={2} style={styles.title}>
        {title}
      </AppText>
      <Hint title={title} text={hint} />
      {action ? (
        <Button small variant="ghost" title={action} style={styles.action} onPress={onAction} />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
  title: { flexShrink: 1 },
  action: { marginLeft: 'auto', marginRight: -spacing.md, marginVertical: -11 },
});
