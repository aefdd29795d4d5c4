import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useNews from '../../hooks/useNews';
import { colors, sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Touchable from '../ui/Touchable';

/** The newest headline, and the way to the rest. */
export default function LatestNews() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const latest = useNews({ limit: 1 }).data?.items[0];
  return (
    <Touchable
      testID="latest-news"
      style={styles.strip}
      onPress={() => navigation.navigate('News')}
    >
      <AppText variant="label" tone="link">
        {t('news.title')}
      </AppText>
      <AppText variant="caption" tone="muted" numberOfLines={2} style={styles.headline}>
        {latest?.headline ?? t('news.andCalendar')}
      </AppText>
      <Icon name="chevron-right" size={18} tone="muted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignItems: 'center',
    borderColor: colors.hairline,
    borderTopWidth: 1,
    flexDirection: 'row',
    gap: 10,
    minHeight: sizes.touch,
  },
  headline: { flex: 1 },
});
