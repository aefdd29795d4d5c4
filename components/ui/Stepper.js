import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radius } from '../../styles/theme';
import Field from './Field';
import IconButton from './IconButton';

export default function Stepper({ onStep, ...field }) {
  const { t } = useTranslation();
  const button = (icon, key, direction, style) => (
    <IconButton
      icon={icon}
      size={20}
      label={t(key, { label: field.label })}
      disabled={field.editable === false}
      style={[styles.step, style]}
      onPress={() => onStep(direction)}
    />
  );
  return (
    <Field
      numeric
      align="center"
      {...field}
      prefix={button('minus', 'common.decrease', -1, styles.left)}
      suffix={button('plus', 'common.increase', 1, styles.right)}
    />
  );
}

const styles = StyleSheet.create({
  step: { backgroundColor: colors.raised, borderRadius: radius.sm },
  left: { marginLeft: -11 },
  right: { marginRight: -11 },
});
