import { useTranslation } from 'react-i18next';
import Change from '../ui/Change';
import KeyValue from '../ui/KeyValue';

/** What a filled sale made or lost, and which exit sold it. */
export default function SaleResult({ order: { realizedPnl, exit } }) {
  const { t } = useTranslation();
  return (
    <KeyValue
      strong
      testID="sale-result"
      label={t(`orders.result.${exit ?? (realizedPnl < 0 ? 'loss' : 'profit')}`)}
      hint={t('orders.resultHint')}
      value={<Change kind="baht" variant="title" value={realizedPnl} />}
    />
  );
}
