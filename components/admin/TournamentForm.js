import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import useToast from '../../hooks/useToast';
import { periodAround, periodEnd, PERIODS } from '../../rules/tournaments/periods';
import { MAX_NAME_LENGTH } from '../../rules/tournaments/schedule';
import { METRICS } from '../../rules/tournaments/scoring';
import { useSaveTournamentMutation } from '../../store/adminApi';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import DateTimeField from '../ui/DateTimeField';
import DiscardGuard from '../ui/DiscardGuard';
import Field from '../ui/Field';
import Stack from '../ui/Stack';
import ChipChoice from './ChipChoice';

function initialValues(tournament, now) {
  if (!tournament) {
    return { name: '', metric: 'nav', period: 'weekly', ...periodAround('weekly', now) };
  }
  const { name, metric, period, startAt, endAt } = tournament;
  return { name, metric, period, startAt: new Date(startAt), endAt: new Date(endAt) };
}

/** Creates a tournament, or edits the one given. `now` is the market's time. */
export default function TournamentForm({ tournament, now }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [save] = useSaveTournamentMutation();
  const form = useForm(initialValues(tournament, now));
  const { metric, period, startAt, endAt } = form.values;
  const locked = tournament?.status === 'active';

  // Leaves after the render that has lifted the guard.
  const [saved, setSaved] = useState(false);
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  function setWindow(nextPeriod, start) {
    form.set('period', nextPeriod);
    form.set('startAt', start);
    form.set('endAt', nextPeriod === 'custom' ? endAt : periodEnd(nextPeriod, start));
  }

  function choosePeriod(chosen) {
    const keepsStart = tournament || chosen === 'custom';
    setWindow(chosen, keepsStart ? startAt : periodAround(chosen, now).startAt);
  }

  function chooseEnd(end) {
    form.set('period', 'custom');
    form.set('endAt', end);
  }

  async function submit() {
    const send = (values, changes) =>
      save(tournament ? { id: tournament.id, ...changes } : values).unwrap();
    if (!(await form.submit(send))) return;
    toast(t('admin.tournamentSaved'));
    setSaved(true);
  }

  return (
    <Stack gap={16}>
      {locked && <Banner icon="lock" tone="gold" text={t('errors.tournamentLocked')} />}
      <Field
        label={t('admin.tournamentName')}
        maxLength={MAX_NAME_LENGTH}
        {...form.field('name')}
      />
      <ChipChoice
        label={t('tournaments.metric')}
        choices={locked ? [metric] : METRICS}
        labelOf={(choice) => t(`tournaments.metrics.${choice}`)}
        value={metric}
        onChange={(choice) => form.set('metric', choice)}
      />
      <ChipChoice
        label={t('tournaments.period')}
        choices={PERIODS}
        labelOf={(choice) => t(`tournaments.periods.${choice}`)}
        value={period}
        onChange={choosePeriod}
      />
      <DateTimeField
        label={t('tournaments.starts')}
        value={startAt}
        onChange={(start) => setWindow(period, start)}
        error={form.errors.startAt}
        disabled={locked}
      />
      <DateTimeField
        label={t('tournaments.ends')}
        value={endAt}
        onChange={chooseEnd}
        error={form.errors.endAt}
      />
      <AppText variant="caption" tone="muted">
        {t('admin.windowHelp')}
      </AppText>
      <Banner tone="down" text={form.error ?? form.errors.metric} />
      <Button title={t('common.save')} onPress={submit} loading={form.busy} needsNetwork />
      <DiscardGuard unsaved={form.changed && !saved} message={t('admin.discardTournament')} />
    </Stack>
  );
}
