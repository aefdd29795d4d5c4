import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { sizes } from '../../styles/theme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';

// Android has no joint picker, so it asks for the date and then the time.
const FIRST_MODE = Platform.select({ android: 'date', default: 'datetime' });

export default function DateTimeField({ label, value, onChange, error, help, disabled }) {
  const format = useFormat();
  const [mode, setMode] = useState(null);

  function pick(_event, date) {
    if (mode !== 'datetime') setMode(mode === 'date' ? 'time' : null);
    onChange(date);
  }

  return (
    <>
      <FieldFrame focused={Boolean(mode)} {...{ label, error, help, disabled }}>
        <Icon name="calendar-clock" size={20} tone="dim" />
        <Touchable
          label={`${label}, ${format.dateTime(value)}`}
          disabled={disabled}
          style={styles.value}
          onPress={() => setMode(mode ? null : FIRST_MODE)}
        >
          <AppText variant="strong">{format.dateTime(value)}</AppText>
        </Touchable>
      </FieldFrame>
      {mode && (
        <DateTimePicker
          key={mode}
          mode={mode}
          value={value ?? new Date()}
          display={mode === 'datetime' ? 'spinner' : 'default'}
          is24Hour
          themeVariant="dark"
          timeZoneName="Asia/Bangkok"
          onValueChange={pick}
          onDismiss={() => setMode(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center', minHeight: sizes.touch },
});
