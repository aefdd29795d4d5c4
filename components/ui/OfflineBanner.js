import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import useFormat from '../../hooks/useFormat';
import Banner from './Banner';

export default function OfflineBanner() {
  const { t } = useTranslation();
  const format = useFormat();
  const { offline, savedAt, checkedAt } = useSelector((state) => state.connection);
  if (!offline) return null;
  const text = savedAt
    ? t('common.offlineSaved', { age: format.ago(savedAt, checkedAt) })
    : t('common.offlineRetrying');
  return <Banner icon="cloud-off-outline" text={text} style={styles.banner} />;
}

const styles = StyleSheet.create({ banner: { borderRadius: 0 } });
