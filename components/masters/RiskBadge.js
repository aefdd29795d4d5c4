import { useTranslation } from 'react-i18next';
import { riskLevel } from '../../rules/statistics/risk';
import Badge from '../ui/Badge';

const TONES = { low: 'teal', medium: 'gold', high: 'down' };

export const riskTone = (score) => TONES[riskLevel(score)];

export default function RiskBadge({ score }) {
  const { t } = useTranslation();
  return <Badge label={t('masters.risk', { score })} tone={riskTone(score)} />;
}
