import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useFormat from '../../hooks/useFormat';
import useInPractice from '../../hooks/useInPractice';
import useProfile from '../../hooks/useProfile';
import { colors, radius, sizes, spacing, tint } from '../../styles/theme';
import AppText from '../ui/AppText';
import Avatar from '../ui/Avatar';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import AlertBell from './AlertBell';

export default function BrandHeader() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { displayName, points } = useProfile();
  const { top } = useSafeAreaInsets();
  if (useInPractice()) {
    return (
      <Row style={[styles.header, { paddingTop: top + spacing.sm }]}>
        <AppText
          variant="heading"
          tone="gold"
          role="heading"
          numberOfLines={1}
          style={styles.brand}
        >
          {t('practice.wallet')}
        </AppText>
        <AlertBell />
      </Row>
    );
  }
  return (
    <LinearGradient
      colors={[colors.barTop, tint(colors.ground, 0)]}
      style={[styles.header, { paddingTop: top + spacing.sm }]}
    >
      <Touchable label={t('shell.yourAccount')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={displayName} size={sizes.touch} />
      </Touchable>
      <AppText variant="title" role="heading" numberOfLines={1} style={styles.brand}>
        {t('shell.brand')}
      </AppText>
      <Touchable
        label={t('shell.pointsBalance', { points: format.number(points) })}
        style={styles.target}
        onPress={() => navigation.navigate('Points')}
      >
        <Row gap={4} style={styles.pill}>
          <Icon name="star-circle" size={22} tone="gold" />
          <AppText numeric variant="label">
            {points < 10_000 ? format.number(points) : format.volume(points)}
          </AppText>
        </Row>
      </Touchable>
      <AlertBell />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.side,
  },
  brand: { flex: 1 },
  target: { justifyContent: 'center', minHeight: sizes.touch },
  pill: {
    backgroundColor: colors.raised,
    borderRadius: radius.pill,
    paddingLeft: 5,
    paddingRight: spacing.md,
    paddingVertical: 5,
  },
});
