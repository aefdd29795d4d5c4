import { Pressable, StyleSheet } from 'react-native';
import { sizes } from '../../styles/theme';
import AppText from './AppText';
import Row from './Row';
import Toggle from './Toggle';

export default function SwitchRow({ help, ...toggle }) {
  return (
    <Row gap={12}>
      {/* The words widen the switch's target; a screen reader needs only the switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        style={styles.words}
        onPress={() => toggle.disabled || toggle.onChange(!toggle.value)}
      >
        <AppText variant="strong">{toggle.label}</AppText>
        {help ? (
          <AppText variant="caption" tone="dim">
            {help}
          </AppText>
        ) : null}
      </Pressable>
      <Toggle {...toggle} />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, justifyContent: 'center', minHeight: sizes.touch },
});
