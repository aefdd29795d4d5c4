import { bangkok, fromBangkok } from '../../rules/calendar';
import { fontFor } from '../../styles/fontFor';
import { colors } from '../../styles/theme';
import FieldFrame from './FieldFrame';

export default function DateTimeField({ label, value, onChange, error, help, disabled }) {
  return (
    <FieldFrame {...{ label, error, help, disabled }}>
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
