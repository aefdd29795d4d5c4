import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useLiveQuery from '../../hooks/useLiveQuery';
import { useGetFollowComparisonQuery } from '../../store/followsApi';
import { toneOf } from '../../styles/theme';
import LineChart from '../charts/LineChart';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Figures from '../ui/Figures';
import KeyValue from '../ui/KeyValue';
import QueryState from '../ui/QueryState';
import Folded from './Folded';

const LINES = {
  returnPct: { color: 'accent', area: true },
  masterReturnPct: { color: 'gold' },
  indexReturnPct: { color: 'dim', dashed: true },
};
const PARTS = ['feesPct', 'pricePct', 'sizingPct', 'skipsPct'];

function Returns({ comparison }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { history } = comparison;
  const fields = Object.keys(LINES).filter((field) => comparison[field] !== null);
  const hasClose = history.length > 2;
  const lineOf = (field) => ({
    ...LINES[field],
    label: t(`comparison.lines.${field}`),
    points: history
      .filter((point) => point[field] !== null)
      .map((point) => ({ x: Date.parse(point.at), y: point[field] })),
  });

  return (
    <Card testID="follow-comparison">
      <Figures
        items={fields.map((field) => ({
          label: t(`comparison.lines.${field}`),
          value: format.signedPercent(comparison[field]),
          tone: toneOf(comparison[field]),
        }))}
      />
      {hasClose && (
        <LineChart
          label={t('comparison.title')}
          series={fields.map(lineOf)}
          leastSpan={1}
          formatX={format.day}
          formatY={(gain) => format.signedPercent(gain, 1)}
        />
      )}
      <AppText variant="caption" tone="dim">
        {hasClose
          ? t('follows.period', {
              from: format.date(history[0].at),
              to: format.dateTime(comparison.at),
            })
          : t('comparison.firstDay')}
      </AppText>
    </Card>
  );
}

function Gap({ gap }) {
  const { t } = useTranslation();
  const format = useFormat();
  const line = (part, strong) => (
    <KeyValue
      key={part}
      strong={strong}
      testID={`gap-${part}`}
      label={t(`comparison.gap.${part}`)}
      hint={t(`comparison.gapHint.${part}`)}
      value={format.signedPercent(gap[part])}
      tone={toneOf(gap[part])}
    />
  );
  return (
    <Folded icon="scale-balance" title={t('comparison.why')}>
      {PARTS.map((part) => line(part))}
      <Divider />
      {line('totalPct', true)}
    </Folded>
  );
}

/** The follow beside its Master and the index, and why it differs from the Master. */
export default function FollowComparison({ follow }) {
  const query = useLiveQuery(useGetFollowComparisonQuery, follow.id);
  return (
    <QueryState query={query}>
      {(comparison) => (
        <>
          <Returns comparison={comparison} />
          {comparison.gap && <Gap gap={comparison.gap} />}
        </>
      )}
    </QueryState>
  );
}
