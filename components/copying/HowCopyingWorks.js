import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Stack from '../ui/Stack';

const POINTS = { buys: 'cart-outline', sells: 'chart-pie', closed: 'cellphone-off' };

export default function HowCopyingWorks({ mode }) {
  const { t } = useTranslation();
  return (
    <Stack gap={8}>
      <SectionTitle title={t('follow.how.title')} />
      {Object.entries(POINTS).map(([point, icon]) => (
        <Row key={point} gap={10} align="flex-start">
          <Icon name={icon} size={18} tone="dim" />
          <AppText variant="caption" tone="muted" style={styles.words}>
            {t(`follow.how.${point}`, { context: mode })}
          </AppText>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
