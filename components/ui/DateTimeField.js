import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { sizes } from '../../styles/theme';
import AppText from './AppText';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import Touchable from './Touchable';

const IN_BANGKOK = { is24Hour: true, timeZoneName: 'Asia/Bangkok' };

// Android has no joint picker, so it asks for the date and then the time. Its dialog is opened by a
// call, because as a component it goes back to `value` on every render.
function askOnAndroid(value, onChange) {
  const ask = (mode, from, then) =>
    DateTimePickerAndroid.open({
      ...IN_BANGKOK,
      mode,
      value: from,
      onValueChange: (_event, date) => then(date),
    });
  ask('date', value, (date) => {
    onChange(date);
    ask('time', date, onChange);
  });
}

export default function DateTimeField({ label, value, onChange, error, help, disabled }) {
  const format = useFormat();
  const [wheelShown, setWheelShown] = useState(false);
  const open = () =>
    Platform.OS === 'android' ? askOnAndroid(value, onChange) : setWheelShown(!wheelShown);

  return (
    <>
      <FieldFrame focused={wheelShown} {...{ label, error, help, disabled }}>
        <Icon name="calendar-clock" size={20} tone="dim" />
        <Touchable
          label={`${label}, ${format.dateTime(value)}`}
          disabled={disabled}
          style={styles.value}
          onPress={open}
        >
          <AppText variant="strong">{format.dateTime(value)}</AppText>
        </Touchable>
      </FieldFrame>
      {wheelShown && (
        <DateTimePicker
          {...IN_BANGKOK}
          mode="datetime"
          display="spinner"
          themeVariant="dark"
          value={value}
          onValueChange={(_event, date) => onChange(date)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, justifyContent: 'center', minHeight: sizes.touch },
});
