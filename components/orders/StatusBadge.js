import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';
import { STATUS_TONES } from './orderText';

export default function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`orders.status.${status}`)} tone={STATUS_TONES[status]} />;
}
