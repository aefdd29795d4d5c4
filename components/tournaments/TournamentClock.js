import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { elapsedShare } from '../../rules/tournaments/periods';
import AppText from '../ui/AppText';
import ProgressBar from '../ui/ProgressBar';
import Stack from '../ui/Stack';

/** Time left by the market's clock (`asOf`), which need not be the phone's. */
export default function TournamentClock({ tournament }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [startAt, endAt, now] = ['startAt', 'endAt', 'asOf'].map(
    (key) => new Date(tournament[key]),
  );
  const until = (time) => ({ time: format.duration(Math.max(0, time - now)) });
  const text = {
    upcoming: t('tournaments.startsIn', until(startAt)),
    active: t('tournaments.endsIn', until(endAt)),
    finished: t('tournaments.ended', { date: format.dateTime(endAt) }),
  }[tournament.status];

  return (
    <Stack gap={6}>
      {tournament.status === 'active' && (
        <ProgressBar
          value={elapsedShare({ startAt, endAt }, now)}
          tone="teal"
          label={t('tournaments.elapsed')}
        />
      )}
      <AppText variant="label" tone={tournament.status === 'finished' ? 'muted' : 'teal'}>
        {text}
      </AppText>
    </Stack>
  );
}
