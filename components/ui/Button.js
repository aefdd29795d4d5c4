import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import useOffline from '../../hooks/useOffline';
import { colorOf, colors, radius, sizes, spacing, tint } from '../../styles/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const LOOKS = {
  primary: { fill: colors.violetFill, tone: 'text' },
  secondary: { fill: colors.raised, tone: 'text' },
  buy: { fill: colors.up, tone: 'onBright' },
  sell: { fill: colors.downFill, tone: 'text' },
  danger: { fill: tint(colors.down, 0.12), tone: 'down' },
  ghost: { fill: 'transparent', tone: 'link' },
};
const DISABLED = { fill: colors.raised, tone: 'dim' };

export default function Button({
  title,
  variant = 'primary',
  small,
  icon,
  loading = false,
  disabled = false,
  needsNetwork,
  grow,
  label,
  style,
  ...props
}) {
  const { t } = useTranslation();
  const cutOff = useOffline() && Boolean(needsNetwork);
  const { fill, tone } = disabled || cutOff ? DISABLED : LOOKS[variant];
  const shownIcon = cutOff ? 'cloud-off-outline' : icon;
  return (
    <Touchable
      disabled={Boolean(disabled || cutOff || loading)}
      label={cutOff ? undefined : label}
      style={[
        styles.button,
        small && styles.small,
        grow && styles.grow,
        { backgroundColor: fill },
        style,
      ]}
      {...props}
    >
      {loading && <ActivityIndicator aria-hidden color={colorOf(tone)} />}
      {!loading && shownIcon ? <Icon name={shownIcon} size={small ? 18 : 20} tone={tone} /> : null}
      <AppText variant={small ? 'label' : 'strong'} tone={tone} align="center" style={styles.title}>
        {cutOff ? t('common.offline') : title}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: radius.md,
    flexDirection: 'row',
    gap: spacing.sm,
    justifyContent: 'center',
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
  },
  small: { borderRadius: radius.sm, gap: 6, minHeight: sizes.touch, paddingHorizontal: spacing.md },
  grow: { flex: 1 },
  title: { flexShrink: 1 },
});
