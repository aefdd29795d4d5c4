import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { toBaht, toSatang } from '../../rules/money';
import { progressOf } from '../../rules/ticket/progress';
import { draftOf, highWaterFromApi, quoteFromApi } from '../../rules/ticket/terms';
import AppText from '../ui/AppText';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

/** "1M of 1M" would read as met, so volumes that round alike are written in full. */
function volumeFormatFor(step, quote, format) {
  const lookAlike = !step.met && format.volume(step.volume) === format.volume(quote.volume);
  return lookAlike ? format.number : format.volume;
}

function Step({ step, quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isVolume = step.name === 'volume';
  const volume = volumeFormatFor(step, quote, format);
  const target = isVolume ? volume(step.volume) : format.price(toBaht(step.price));
  const label = `${t(`orders.levels.${step.name}`)} ${step.rising === false ? '≤' : '≥'} ${target}`;
  const now = isVolume ? volume(quote.volume) : format.price(toBaht(quote.last));
  const left = isVolume
    ? t('orders.progress.reached', { now, percent: Math.floor(step.share * 100) })
    : t('orders.progress.away', { now, move: format.percent(Math.abs(step.movePct)) });
  const tone = step.isStop ? 'down' : step.met ? 'up' : 'teal';

  return (
    <Stack gap={4}>
      <Row between wrap gap={4}>
        <AppText variant="label" numeric>
          {label}
        </AppText>
        <AppText variant="caption" tone={step.met ? tone : 'muted'} style={styles.state}>
          {step.met ? t('orders.progress.met', { now }) : left}
        </AppText>
      </Row>
      <ProgressBar value={step.share} tone={tone} label={label} />
    </Stack>
  );
}

/** What an unfilled order is waiting for, and how near the live quote is to each part of it. */
export default function OrderProgress({ order, quote }) {
  const { t } = useTranslation();
  const judgedOn = quoteFromApi(quote);
  const steps = progressOf(draftOf(order), judgedOn, {
    highWater: highWaterFromApi(order, quote),
    from: order.placedPrice && toSatang(order.placedPrice),
  });

  return (
    <Stack gap={10}>
      {steps.map((step) => (
        <Step key={step.name} step={step} quote={judgedOn} />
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
