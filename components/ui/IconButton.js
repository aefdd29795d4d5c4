import { StyleSheet } from 'react-native';
import { sizes } from '../../styles/theme';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, tone, size = 24, style, ...props }) {
  return (
    <Touchable style={[styles.button, props.disabled && styles.disabled, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    height: sizes.touch,
    justifyContent: 'center',
    width: sizes.touch,
  },
  disabled: { opacity: 0.4 },
});
