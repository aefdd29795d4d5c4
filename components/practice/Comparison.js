import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { DAY } from '../../rules/calendar';
import { colorOf } from '../../styles/theme';
import LineChart from '../charts/LineChart';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Row from '../ui/Row';
import { lessonText } from './practiceText';

// In the order of a result's traders: the user, doing nothing, then a lesson's rivals.
const COLORS = ['gold', 'dim', 'link', 'teal'];

/** The user beside doing nothing, and beside a lesson's other choices or else the index. */
export default function Comparison({ plan, result }) {
  const { t } = useTranslation();
  const format = useFormat();
  const labelOf = (name) =>
    plan.rivals?.[name]
      ? lessonText({ t }, plan.id, `rivals.${name}`)
      : t(`practice.traders.${name}`);
  const lines = [
    ...result.traders.map((trader, place) => ({ ...trader, color: COLORS[place] })),
    ...(plan.mood ? [{ ...result.index, color: 'teal' }] : []),
  ];
  const series = lines.map(({ color, percents }) => ({
    color,
    points: percents.map((y, x) => ({ x, y })),
  }));
  const timeAt = (x) =>
    (result.times.at(-1) - result.times[0] > DAY / 2 ? format.date : format.time)(
      result.times[Math.round(x)],
    );

  return (
    <Card testID="comparison">
      {lines.map(({ name, color, gain, percent }) => (
        <Row key={name} testID={`result-${name}`}>
          <View style={[styles.swatch, { backgroundColor: colorOf(color) }]} />
          <AppText variant={name === 'you' ? 'strong' : 'caption'} style={styles.label}>
            {labelOf(name)}
          </AppText>
          {gain !== null && <Change kind="baht" value={gain} />}
          <Change pill value={percent} />
        </Row>
      ))}
      <LineChart
        series={series.reverse()}
        legend={false}
        height={150}
        leastSpan={0.2}
        label={t('practice.chart')}
        formatX={timeAt}
        formatY={(value) => format.signedPercent(value, 1)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: 5, height: 10, width: 10 },
  label: { flex: 1, minWidth: 0 },
});
