import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import Folded from './Folded';

const POINTS = { buys: 'cart-outline', sells: 'chart-pie', closed: 'cellphone-off' };

export default function HowCopyingWorks({ context }) {
  const { t } = useTranslation();
  return (
    <Folded icon="help-circle-outline" title={t('follow.how.title')}>
      {Object.entries(POINTS).map(([point, icon]) => (
        <Row key={point} gap={10} align="flex-start">
          <Icon name={icon} size={18} tone="dim" />
          <AppText variant="caption" tone="muted" style={styles.words}>
            {t(`follow.how.${point}`, { context })}
          </AppText>
        </Row>
      ))}
    </Folded>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
