import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import PositionGuard from '../home/PositionGuard';
import PositionOrigins from '../home/PositionOrigins';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Divider from '../ui/Divider';
import KeyValue from '../ui/KeyValue';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';

function Holding({ position, nav }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { qty, availableQty, avgCost, value, unrealizedPnl, unrealizedPct } = position;
  const profit = (
    <Row gap={6}>
      <Change kind="baht" value={unrealizedPnl} />
      <Change value={unrealizedPct} variant="tiny" />
    </Row>
  );
  return (
    <>
      <KeyValue label={t('ticker.qty')} value={format.number(qty)} />
      <PositionOrigins position={position} />
      {availableQty < qty && (
        <KeyValue label={t('ticker.available')} value={format.number(availableQty)} />
      )}
      <KeyValue
        label={t('ticker.avgCost')}
        value={format.price(avgCost)}
        hint={t('glossary.avgCost')}
      />
      <KeyValue label={t('ticker.value')} value={format.baht(value)} />
      <KeyValue label={t('ticker.unrealized')} value={profit} hint={t('glossary.unrealized')} />
      <KeyValue
        label={t('ticker.navShare')}
        value={format.percent((value / nav) * 100)}
        hint={t('glossary.nav')}
      />
      <Divider />
      <PositionGuard position={position} />
    </>
  );
}

export default function PositionCard({ symbol, position, nav }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('ticker.position')} />
      <Card testID="position">
        {position ? (
          <Holding position={position} nav={nav} />
        ) : (
          <AppText tone="muted">{t('ticker.noPosition', { symbol })}</AppText>
        )}
      </Card>
    </>
  );
}
