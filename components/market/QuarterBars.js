import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { colors, toneOf } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Row from '../ui/Row';

const TALLEST = 64;

function Quarter({ date, eps, estimate, surprisePct, highest }) {
  const { t } = useTranslation();
  const format = useFormat();
  const tone = toneOf(surprisePct);
  // Three significant figures, so that a 1% surprise shows on a 3-baht share too.
  const figure = (value) => format.number(value, Math.max(2, 2 - Math.floor(Math.log10(highest))));
  const bar = (value, backgroundColor) => (
    <View style={[styles.bar, { backgroundColor, height: (TALLEST * value) / highest }]} />
  );
  return (
    <View testID="quarter" style={styles.quarter}>
      <AppText numeric variant="label" tone={tone}>
        {format.signedPercent(surprisePct, 0)}
      </AppText>
      <Row gap={3} align="flex-end" style={styles.bars}>
        {bar(estimate, colors.outline)}
        {bar(eps, colors[tone])}
      </Row>
      <AppText numeric variant="label">
        {figure(eps)}
      </AppText>
      <AppText variant="tiny" tone="dim" align="center">
        {t('company.estimate', { eps: figure(estimate) })}
      </AppText>
      <AppText variant="tiny" tone="muted" align="center">
        {format.month(date)}
      </AppText>
    </View>
  );
}

/** Each quarter's earnings a share, beside what was expected. */
export default function QuarterBars({ quarters }) {
  const { t } = useTranslation();
  const highest = Math.max(...quarters.flatMap(({ eps, estimate }) => [eps, estimate]));
  return (
    <Card>
      {quarters.length === 0 ? (
        <AppText tone="muted">{t('company.noQuarters')}</AppText>
      ) : (
        <Row gap={2} align="flex-start">
          {quarters.map((quarter, place) => (
            <Quarter key={place} {...quarter} highest={highest} />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  quarter: { alignItems: 'center', flex: 1 },
  bars: { height: TALLEST, marginVertical: 4 },
  bar: { borderTopLeftRadius: 4, borderTopRightRadius: 4, width: 16 },
});
