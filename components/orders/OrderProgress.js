import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { toBaht, toSatang } from '../../rules/money';
import { draftOf } from '../../rules/ticket/form';
import { progressOf } from '../../rules/ticket/progress';
import { quoteFromApi } from '../../rules/ticket/review';
import AppText from '../ui/AppText';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

function Step({ step, quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isVolume = step.name === 'volume';
  const target = isVolume ? format.volume(step.volume) : format.price(toBaht(step.price));
  const label = `${t(`orders.levels.${step.name}`)} ${step.rising === false ? '≤' : '≥'} ${target}`;
  const now = isVolume ? format.volume(quote.volume) : format.price(quote.last);
  const left = isVolume
    ? t('orders.progress.reached', { now, percent: Math.floor(step.share * 100) })
    : t('orders.progress.away', { now, move: format.percent(Math.abs(step.movePct)) });

  return (
    <Stack gap={4}>
      <Row between wrap gap={4}>
        <AppText variant="label" numeric>
          {label}
        </AppText>
        <AppText variant="caption" tone={step.met ? 'up' : 'muted'} style={styles.state}>
          {step.met ? t('orders.progress.met', { now }) : left}
        </AppText>
      </Row>
      <ProgressBar value={step.share} tone={step.met ? 'up' : 'teal'} label={label} />
    </Stack>
  );
}

/** What an unfilled order is waiting for, and how near the live quote is to each part of it. */
export default function OrderProgress({ order, quote }) {
  const { t } = useTranslation();
  const highWater = toSatang(Math.max(order.highWater ?? 0, quote.last));
  const steps = progressOf(draftOf(order), quoteFromApi(quote), highWater);

  return (
    <Stack gap={10}>
      {steps.map((step) => (
        <Step key={step.name} step={step} quote={quote} />
      ))}
      {steps.length !== 1 && (
        <AppText variant="caption" tone="dim">
          {t(`orders.progress.${steps.length ? (order.condJoin ?? 'or') : 'nextQuote'}`)}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  state: { fontVariant: ['tabular-nums'] },
});
