import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useDebounced from '../../hooks/useDebounced';
import useFormat from '../../hooks/useFormat';
import { WINDOW_DAYS } from '../../rules/masters/periods';
import { useGetCopyPreviewQuery } from '../../store/mastersApi';
import { colors, radius, tint, toneOf } from '../../styles/theme';
import Sparkline from '../charts/Sparkline';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Row from '../ui/Row';

function Column({ label, result, chosen }) {
  const format = useFormat();
  const tone = toneOf(result?.returnPct);
  return (
    <View accessible style={[styles.column, chosen && styles.chosen]}>
      <AppText variant="strong" tone={tone} numeric>
        {format.signedPercent(result?.returnPct)}
      </AppText>
      {result && <Sparkline values={result.sparkline} width={60} height={22} tone={tone} />}
      <AppText variant="tiny" tone={chosen ? 'text' : 'muted'} align="center">
        {label}
      </AppText>
    </View>
  );
}

function warningsOf(result, way, { t, format }) {
  const { tooSmall, tooSmallToTrack, suggestedAmountThb: enough, heldBack } = result;
  return [
    tooSmallToTrack && t('copyPreview.untracked', { part: format.percent(result.untrackedPct, 0) }),
    enough && t('copyPreview.enough', { amount: format.bahtShort(enough) }),
    tooSmall > 0 && t(`copyPreview.tooSmall.${way}`, { count: tooSmall }),
    result.lossLimitReached && t('copyPreview.lossLimitReached'),
    heldBack > 0 && t('copyPreview.heldBack', { count: heldBack }),
  ].filter(Boolean);
}

function Results({ preview, way }) {
  const { t } = useTranslation();
  const format = useFormat();
  const results = {
    master: preview.master,
    allocation: preview.sparkline ? preview : null,
    amount: preview.withAmount,
  };
  const chosen = results[way];
  const baht = (amount) => format.bahtShort(Math.round(amount));
  const warnings = chosen ? warningsOf(chosen, way, { t, format }) : [];

  return (
    <>
      <Row gap={2} align="stretch">
        {Object.entries(results).map(([name, result]) => (
          <Column
            key={name}
            label={t(`copyPreview.by.${name}`)}
            result={result}
            chosen={name === way}
          />
        ))}
      </Row>
      {chosen && (
        <AppText variant="caption" tone="muted">
          {t('copyPreview.copied', {
            copied: format.number(chosen.copied),
            trades: format.number(chosen.trades),
            cash: baht(chosen.startCash),
            value: baht(chosen.startCash + chosen.profit),
            fees: baht(chosen.fees),
            drawdown: format.percent(Math.abs(chosen.maxDrawdownPct), 1),
          })}
          {chosen.noHolding > 0 && ` ${t('copyPreview.noHolding', { count: chosen.noHolding })}`}
        </AppText>
      )}
      {warnings.length > 0 && (
        <AppText variant="caption" tone="gold">
          {warnings.join(' ')}
        </AppText>
      )}
    </>
  );
}

/**
 * What both ways of copying would have made. `settings` are named as in `POST /follows`, and one is
 * undefined while it is not valid. `way` is the chosen one: 'allocation' or 'amount'.
 */
export default function CopyPreview({ masterId, settings, way }) {
  const { t } = useTranslation();
  const { allocationPct, perTradeCapThb, ...others } = JSON.parse(
    useDebounced(JSON.stringify(settings)),
  );
  const allocation = allocationPct > 0 && perTradeCapThb > 0 && { allocationPct, perTradeCapThb };
  const complete = way === 'amount' ? others.amountThb > 0 : Boolean(allocation);
  const { data, error, isFetching, refetch } = useGetCopyPreviewQuery(
    complete ? { ...others, ...allocation, masterId } : skipToken,
  );

  return (
    <Card lead>
      <Row between>
        <AppText variant="label" tone="teal" style={styles.title}>
          {t('copyPreview.title', { days: data?.days ?? WINDOW_DAYS })}
        </AppText>
        {isFetching && (
          <ActivityIndicator size={16} color={colors.teal} aria-label={t('copyPreview.loading')} />
        )}
      </Row>
      {!complete && <AppText tone="muted">{t(`copyPreview.needs.${way}`)}</AppText>}
      {complete && error && (
        <Banner tone="down" text={error.message} action={t('common.retry')} onAction={refetch} />
      )}
      {complete && !error && data && <Results preview={data} way={way} />}
      <AppText variant="caption" tone="dim">
        {t('copyPreview.noPromise')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  column: { alignItems: 'center', borderRadius: radius.sm, flex: 1, gap: 2, padding: 4 },
  chosen: { backgroundColor: tint(colors.violet) },
});
