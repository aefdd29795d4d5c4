import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { ERRORS_TO_SWITCH_OFF } from '../../rules/strategies/running';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Stack from '../ui/Stack';

const OUTCOMES_SHOWN = 3;
const SIDE_TONES = { buy: 'up', sell: 'down' };

function Outcomes({ outcomes }) {
  const { t } = useTranslation();
  const format = useFormat();
  const ordersFirst = [...outcomes].sort((a, b) => (b.qty ?? 0) - (a.qty ?? 0));
  const lines = ordersFirst.slice(0, OUTCOMES_SHOWN).map(({ symbol, side, qty, skipped }) =>
    skipped
      ? { tone: 'muted', text: t(`strategies.skipped.${skipped}`, { symbol }) }
      : {
          tone: SIDE_TONES[side],
          text: t(`strategies.ordered.${side}`, { symbol, qty: format.number(qty) }),
        },
  );
  const more = outcomes.length - lines.length;
  if (more > 0) lines.push({ tone: 'muted', text: t('strategies.moreOutcomes', { more }) });
  if (lines.length === 0) lines.push({ tone: 'muted', text: t('strategies.noSignal') });

  return lines.map(({ tone, text }) => (
    <AppText key={text} variant="caption" tone={tone}>
      {text}
    </AppText>
  ));
}

export default function LastRun({ strategy }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { lastRunAt, lastOutcomes, lastError, errorsInARow } = strategy;
  const gaveUp = errorsInARow >= ERRORS_TO_SWITCH_OFF;

  return (
    <Stack gap={4}>
      <AppText variant="label" tone="muted">
        {lastRunAt
          ? t('strategies.lastRun', { time: format.dateTime(lastRunAt) })
          : t('strategies.neverRan')}
      </AppText>
      {lastError ? (
        <Banner
          tone={gaveUp ? 'down' : 'gold'}
          text={t(gaveUp ? 'strategies.switchedOff' : 'strategies.failing', {
            error: lastError,
            errors: errorsInARow,
            limit: ERRORS_TO_SWITCH_OFF,
          })}
        />
      ) : (
        lastRunAt && <Outcomes outcomes={lastOutcomes} />
      )}
    </Stack>
  );
}
