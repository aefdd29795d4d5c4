import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { ERRORS_TO_SWITCH_OFF } from '../../rules/strategies/terms';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Stack from '../ui/Stack';

const SIDE_TONES = { buy: 'up', sell: 'down' };

function Action({ action: { at, symbol, side, qty, skipped, confidence } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = [
    format.dateTime(at),
    skipped
      ? t(`strategies.skipped.${skipped}`, { symbol })
      : t(`strategies.ordered.${side}`, { symbol, qty: format.number(qty) }),
    confidence && t('strategies.confidence', { confidence: confidence.toFixed(2) }),
  ];
  return (
    <AppText variant="caption" tone={skipped ? 'muted' : SIDE_TONES[side]}>
      {parts.filter(Boolean).join(' · ')}
    </AppText>
  );
}

function resultOf({ waiting, lastError, lastOutcomes }) {
  if (lastError) return 'failed';
  if (waiting) return 'waiting';
  if (lastOutcomes.length === 0) return 'noSignal';
  if (lastOutcomes.some(({ orderId }) => orderId)) return 'ordered';
  return lastOutcomes.every(({ skipped }) => skipped === 'nothingToSell')
    ? 'nothingToSell'
    : 'skipped';
}

export default function LastRun({ strategy }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastRunAt, recentActions, lastError, errorsInARow } = strategy;
  const gaveUp = errorsInARow >= ERRORS_TO_SWITCH_OFF;

  return (
    <Stack gap={4}>
      <AppText variant="label" tone="muted">
        {lastRunAt
          ? t('strategies.lastRun', {
              time: format.dateTime(lastRunAt),
              result: t(`strategies.results.${resultOf(strategy)}`),
            })
          : t('strategies.neverRan')}
      </AppText>
      {lastError && (
        <Banner
          tone={gaveUp ? 'down' : 'gold'}
          text={t(gaveUp ? 'strategies.switchedOff' : 'strategies.failing', {
            error: lastError,
            errors: errorsInARow,
            limit: ERRORS_TO_SWITCH_OFF,
          })}
        />
      )}
      {recentActions.map((action) => (
        <Action key={action.at + action.symbol} action={action} />
      ))}
    </Stack>
  );
}
