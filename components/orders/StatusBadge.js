import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';

const TONES = {
  waiting: 'gold',
  open: 'teal',
  filled: 'up',
  cancelled: 'dim',
  rejected: 'down',
  expired: 'dim',
};

export default function StatusBadge({ status }) {
  const { t } = useTranslation();
  return <Badge label={t(`orders.status.${status}`)} tone={TONES[status]} />;
}
