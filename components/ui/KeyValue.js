import { isValidElement } from 'react';
import { StyleSheet } from 'react-native';
import AppText from './AppText';
import Hint from './Hint';
import Row from './Row';

export default function KeyValue({ label, value, tone, strong, hint, testID }) {
  return (
    <Row between gap={12} testID={testID}>
      <Row gap={6} style={styles.shrink}>
        <AppText
          variant={strong ? 'strong' : 'body'}
          tone={strong ? 'text' : 'muted'}
          style={styles.shrink}
        >
          {label}
        </AppText>
        <Hint title={label} text={hint} />
      </Row>
      {isValidElement(value) ? (
        value
      ) : (
        <AppText
          numeric
          variant={strong ? 'heading' : 'strong'}
          tone={tone}
          align="right"
          style={styles.value}
        >
          {value}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 }, value: { maxWidth: '65%' } });
