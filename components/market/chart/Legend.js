import { useTranslation } from 'react-i18next';
import AppText from '../../ui/AppText';
import Icon from '../../ui/Icon';
import Row from '../../ui/Row';
import { FILL_TONES } from './EventMarks';

/** Explains only the marks that this user has on this chart. */
export default function Legend({ fills, news, hasOrders, leftOut }) {
  const { t } = useTranslation();
  const has = (wanted) => fills.some(({ side }) => side === wanted);
  const keys = [
    has('buy') && ['menu-up', FILL_TONES.buy, t('chart.bought')],
    has('sell') && ['menu-down', FILL_TONES.sell, t('chart.sold')],
    news.length > 0 && ['circle-medium', 'muted', t('chart.news')],
    hasOrders && ['unfold-more-horizontal', 'muted', t('chart.dragTip')],
    leftOut > 0 && ['eye-off-outline', 'muted', t('chart.leftOut', { lines: leftOut })],
  ].filter(Boolean);
  return (
    <Row wrap gap={4}>
      {keys.map(([icon, tone, text]) => (
        <Row key={icon} gap={2}>
          <Icon name={icon} size={16} tone={tone} />
          <AppText variant="tiny" tone="muted">
            {text}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}
