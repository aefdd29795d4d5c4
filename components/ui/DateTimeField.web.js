import useFormat from '../../hooks/useFormat';
import { bangkok, fromBangkok } from '../../rules/calendar';
import { fontFor } from '../../styles/fontFor';
import { colors } from '../../styles/theme';
import FieldFrame from './FieldFrame';

export default function DateTimeField({ label, value, onChange, error, help, disabled }) {
  // The browser writes the date in its own order, which may put the month first.
  const spelledOut = useFormat().dateTime(value);
  return (
    <FieldFrame help={help ?? spelledOut} {...{ label, error, disabled }}>
      <input
        type="datetime-local"
        aria-label={label}
        disabled={disabled}
        value={value ? bangkok(value).format('YYYY-MM-DDTHH:mm') : ''}
        onChange={({ target }) => target.value && onChange(fromBangkok(target.value))}
        style={inputStyle}
      />
    </FieldFrame>
  );
}

const inputStyle = {
  background: 'none',
  border: 0,
  color: colors.text,
  colorScheme: 'dark',
  flex: 1,
  fontFamily: fontFor('', 'bold', true),
  fontSize: 16,
  height: 50,
  minWidth: 0,
};
