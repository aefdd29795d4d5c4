import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { compareMasters } from '../../rules/masters/compare';
import { PERIOD_DAYS, USUAL_PERIOD } from '../../rules/masters/periods';
import { toneOf } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import KeyValue from '../ui/KeyValue';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Stack from '../ui/Stack';
import GainChart from './GainChart';
import { INDEX_LOOK, gainPoints } from './gainLines';
import { shownSkill, skillTone } from './masterText';
import { riskTone } from './RiskBadge';

export const COMPARED_TONES = ['accent', 'teal', 'gold'];

/** The table's rows: each label with a function from a Master to `[text, tone]`. */
function rowsOf(t, format) {
  const change = (percent) => [format.signedPercent(percent, 1), toneOf(percent)];
  return [
    [t('compare.return'), (master) => change(master.returnPct)],
    [t('masterProfile.lead'), (master) => change(master.leadPct)],
    [t('masterProfile.maxDrawdown'), (master) => [format.signedPercent(master.maxDrawdownPct, 1)]],
    [t('masters.sort.skill'), (master) => [shownSkill(master), skillTone(master)]],
    [t('masterProfile.riskScore'), ({ riskScore }) => [`${riskScore}/10`, riskTone(riskScore)]],
    [t('masters.sort.winRate'), (master) => [format.percent(master.winRate, 0)]],
    [t('masterProfile.positionsWon'), (master) => [format.percent(master.positionsWonPct, 0)]],
    [t('compare.tradesPerWeek'), (master) => [format.number(master.tradesPerWeek, 1)]],
    [t('masters.sort.followers'), (master) => [format.number(master.followers)]],
  ];
}

function TableRow({ label, cells, variant = 'label', spoken }) {
  return (
    <Row gap={4} accessible accessibilityLabel={spoken} role={spoken && 'group'}>
      <AppText variant="caption" tone="muted" style={styles.label}>
        {label}
      </AppText>
      {cells.map(([text, tone], column) => (
        <AppText key={column} numeric align="right" style={styles.cell} {...{ variant, tone }}>
          {text}
        </AppText>
      ))}
    </Row>
  );
}

/** Masters' profiles side by side, each with its `tone`, over the days that all their records cover. */
export default function Comparison({ profiles }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [period, setPeriod] = useState(USUAL_PERIOD);
  const { masters, pairs, since, isShortened } = compareMasters(profiles, PERIOD_DAYS[period]);
  const lines = [
    ...masters.map(({ displayName, navHistory, tone }) => ({
      name: displayName,
      points: gainPoints(navHistory, 'nav'),
      color: tone,
    })),
    {
      name: t('masterProfile.index'),
      points: gainPoints(masters[0].navHistory, 'index'),
      ...INDEX_LOOK,
    },
  ];

  return (
    <>
      <GainChart lines={lines} period={period} onPeriod={setPeriod} />
      {isShortened && (
        <AppText variant="caption" tone="gold">
          {t('compare.shortened', { date: format.date(since) })}
        </AppText>
      )}
      <Card>
        <TableRow
          variant="tiny"
          cells={masters.map(({ displayName, tone }) => [displayName, tone])}
        />
        {masters.some(({ simulated }) => simulated) && (
          <TableRow
            variant="tiny"
            cells={masters.map(({ simulated }) => [simulated ? t('common.simulated') : '', 'dim'])}
          />
        )}
        <Divider />
        {rowsOf(t, format).map(([label, cellOf]) => (
          <TableRow
            key={label}
            label={label}
            cells={masters.map(cellOf)}
            spoken={[label, ...masters.map((one) => `${one.displayName} ${cellOf(one)[0]}`)].join(
              ', ',
            )}
          />
        ))}
        <AppText variant="tiny" tone="dim">
          {t('compare.tableNote')}
        </AppText>
      </Card>
      {pairs.length > 0 && (
        <>
          <SectionTitle title={t('compare.overlap')} hint={t('compare.overlapHint')} />
          <Card>
            {pairs.map(({ first, second, overlapPct, symbols }) => (
              <Stack key={first.id + second.id} gap={0}>
                <KeyValue
                  label={`${first.displayName} + ${second.displayName}`}
                  value={format.percent(overlapPct, 0)}
                />
                <AppText variant="caption" tone="dim">
                  {symbols.join(', ') || t('compare.noneShared')}
                </AppText>
              </Stack>
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1.5 },
  cell: { flex: 1 },
});
