import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';
import Row from '../ui/Row';
import { warningsOf } from './masterText';
import RiskBadge from './RiskBadge';

export default function MasterBadges({ master, children }) {
  const { t } = useTranslation();
  return (
    <Row gap={4} wrap>
      {children}
      {master.simulated && <Badge label={t('common.simulated')} tone="accent" />}
      <RiskBadge score={master.riskScore} />
      {warningsOf(master, t).map((warning) => (
        <Badge key={warning.label} {...warning} />
      ))}
    </Row>
  );
}
