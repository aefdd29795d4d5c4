import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useAlertFeed from '../../hooks/useAlertFeed';
import useFormat from '../../hooks/useFormat';
import { sizes } from '../../styles/theme';
import { alertHeadline } from '../../services/alertText';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** Home's strip: the newest trade of a followed Master, and how much is unread. */
export default function LatestAlert() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { latest, notices, unread } = useAlertFeed();
  const notice = notices.find(({ read }) => !read);
  const showAlert = latest && (!latest.read || !notice);
  const text = showAlert ? alertHeadline(latest, t, format) : notice?.message;
  if (!text) return null;

  return (
    <Card
      label={text}
      testID="latest-alert"
      style={styles.strip}
      onPress={() => navigation.navigate('Alerts')}
    >
      <Row>
        <Icon name="bullhorn-outline" size={20} tone={unread > 0 ? 'gold' : 'dim'} />
        <AppText
          variant="caption"
          tone={unread ? 'text' : 'muted'}
          numberOfLines={2}
          style={styles.words}
        >
          {text}
        </AppText>
        {unread > 0 && <Badge tone="gold" label={t('alerts.unread', { unread })} />}
        <Icon name="chevron-right" size={20} tone="dim" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: { justifyContent: 'center', minHeight: sizes.touch, paddingVertical: 8 },
  words: { flex: 1, minWidth: 0 },
});
