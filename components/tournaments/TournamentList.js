import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useLiveQuery from '../../hooks/useLiveQuery';
import { STATUSES } from '../../rules/tournaments/periods';
import { useGetTournamentsInfiniteQuery } from '../../store/tournamentsApi';
import EmptyState from '../ui/EmptyState';
import PagedList from '../ui/PagedList';
import Segmented from '../ui/Segmented';
import TournamentCard from './TournamentCard';

/** Active, upcoming and finished tournaments, for users and for admins. */
export default function TournamentList({ joinable, onOpen }) {
  const { t } = useTranslation();
  const [status, setStatus] = useState('active');
  const query = useLiveQuery(useGetTournamentsInfiniteQuery, status);
  const options = STATUSES.map((value) => ({ value, label: t(`tournaments.status.${value}`) }));

  return (
    <PagedList
      query={query}
      gap={12}
      header={
        <Segmented
          label={t('tournaments.title')}
          options={options}
          value={status}
          onChange={setStatus}
        />
      }
      empty={
        <EmptyState
          icon="trophy-outline"
          title={t(`tournaments.empty.${status}`)}
          text={t(`tournaments.emptyText.${status}`)}
          action={status === 'active' ? t('tournaments.seeUpcoming') : undefined}
          onAction={() => setStatus('upcoming')}
        />
      }
      renderItem={({ item }) => (
        <TournamentCard tournament={item} joinable={joinable} onPress={() => onOpen(item)} />
      )}
    />
  );
}
