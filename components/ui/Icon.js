import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colorOf } from '../../styles/theme';

/**
 * Decoration only: the control around it carries the label. Write each name as one whole string,
 * since the web build ships only the icons whose names it finds in the code.
 */
export default function Icon({ name, size = 22, tone = 'text', style }) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={colorOf(tone)}
      style={style}
    />
  );
}
