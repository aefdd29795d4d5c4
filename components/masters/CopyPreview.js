import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import useDebounced from '../../hooks/useDebounced';
import useFormat from '../../hooks/useFormat';
import useWidth from '../../hooks/useWidth';
import { WINDOW_DAYS } from '../../rules/masters/record';
import { useGetCopyPreviewQuery } from '../../store/mastersApi';
import { colors, toneOf } from '../../styles/theme';
import Sparkline from '../charts/Sparkline';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import Row from '../ui/Row';

function Result({ preview }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [width, onLayout] = useWidth();
  const tone = toneOf(preview.returnPct);

  return (
    <>
      <Figures
        items={[
          { label: t('copyPreview.return'), value: format.signedPercent(preview.returnPct), tone },
          { label: t('copyPreview.drawdown'), value: format.signedPercent(preview.maxDrawdownPct) },
          { label: t('copyPreview.fees'), value: format.bahtShort(Math.round(preview.fees)) },
        ]}
      />
      <View onLayout={onLayout} style={styles.chart}>
        {width > 0 && (
          <Sparkline values={preview.sparkline} width={width} height={44} tone={tone} />
        )}
      </View>
      <AppText variant="caption" tone="muted">
        {t('copyPreview.copied', {
          copied: format.number(preview.copied),
          trades: format.number(preview.trades),
          cash: format.bahtShort(Math.round(preview.startCash)),
        })}
        {preview.noHolding > 0 && ` ${t('copyPreview.noHolding', { count: preview.noHolding })}`}
      </AppText>
      {preview.tooSmall > 0 && (
        <AppText variant="caption" tone="gold">
          {t('copyPreview.tooSmall', { count: preview.tooSmall })}
        </AppText>
      )}
    </>
  );
}

/** What the settings being typed would have made. Either is undefined while it is not valid. */
export default function CopyPreview({ masterId, allocationPct, perTradeCapThb }) {
  const { t } = useTranslation();
  const settings = {
    allocationPct: useDebounced(allocationPct),
    perTradeCapThb: useDebounced(perTradeCapThb),
  };
  const complete = settings.allocationPct > 0 && settings.perTradeCapThb > 0;
  const { data, error, isFetching, refetch } = useGetCopyPreviewQuery(
    complete ? { masterId, ...settings } : skipToken,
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
      {!complete && <AppText tone="muted">{t('copyPreview.needsSettings')}</AppText>}
      {complete && error && (
        <Banner tone="down" text={error.message} action={t('common.retry')} onAction={refetch} />
      )}
      {complete && !error && data && <Result preview={data} />}
      <AppText variant="caption" tone="dim">
        {t('copyPreview.noPromise')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  chart: { height: 44 },
});
