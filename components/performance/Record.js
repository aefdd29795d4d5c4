import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Divider from '../ui/Divider';
import KeyValue from '../ui/KeyValue';
import SectionTitle from '../ui/SectionTitle';

const PARTS = ['realizedPnl', 'unrealizedPnl', 'dividends'];

/** The three parts that add up to the profit, and the figures of the trading behind it. */
export default function Record({ results }) {
  const { t } = useTranslation();
  const format = useFormat();
  const explained = (name) => ({
    label: t(`performance.figures.${name}`),
    hint: t(`performance.hints.${name}`),
    testID: `performance-${name}`,
  });

  return (
    <>
      <SectionTitle title={t('performance.record')} />
      <Card>
        {PARTS.map((part) => (
          <KeyValue
            key={part}
            {...explained(part)}
            value={<Change value={results[part]} kind="baht" variant="strong" />}
          />
        ))}
        <Divider />
        <KeyValue {...explained('fees')} value={format.baht(results.fees)} />
        <KeyValue {...explained('winRate')} value={format.percent(results.winRate, 0)} />
        <KeyValue {...explained('drawdown')} value={format.signedPercent(results.maxDrawdownPct)} />
      </Card>
    </>
  );
}
