import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Banner from '../ui/Banner';

export default function StaleBanner({ market, style }) {
  const { t } = useTranslation();
  const format = useFormat();
  const text = market?.stale && t('market.delayed', { time: format.time(market.at) });
  return <Banner icon="clock-alert-outline" text={text} style={style} />;
}
