import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useLiveQuery from '../../hooks/useLiveQuery';
import { useGetLeaderboardInfiniteQuery } from '../../store/tournamentsApi';
import EmptyState from '../ui/EmptyState';
import PagedList, { itemsOf } from '../ui/PagedList';
import Podium from '../ui/Podium';
import RankRow from '../ui/RankRow';
import SectionTitle from '../ui/SectionTitle';
import Stack from '../ui/Stack';
import scoreText from './scoreText';

const PODIUM_SIZE = 3;

// Ranks move between the requests for two pages, so an entrant can arrive in both.
const rowsOf = (data) => [...new Map(itemsOf(data).map((row) => [row.id, row])).values()];

export default function Leaderboard({ tournament, header, onRefresh }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { id, metric, status, entrants, me } = tournament;
  const query = useLiveQuery(useGetLeaderboardInfiniteQuery, id);
  const finished = status === 'finished';

  function captionOf({ rank, prize }) {
    if (prize) return `+${t('points.amount', { points: prize })}`;
    return rank || status === 'upcoming' ? undefined : t('tournaments.notRanked');
  }

  const rows = rowsOf(query.data).map((row) => ({
    id: row.id,
    rank: row.rank,
    name: row.displayName,
    value: status === 'upcoming' ? '' : scoreText(format, metric, row.score),
    valueTone: row.rank ? 'gold' : 'muted',
    caption: captionOf(row),
    mine: row.id === me?.id,
  }));
  const podium = rows[PODIUM_SIZE - 1]?.rank ? rows.slice(0, PODIUM_SIZE) : [];

  return (
    <PagedList
      query={query}
      items={rows.slice(podium.length)}
      onRefresh={() => Promise.all([onRefresh(), query.refetch()])}
      header={
        <Stack>
          {header}
          <SectionTitle
            title={`${t(finished ? 'tournaments.finalResults' : 'tournaments.leaderboard')} (${format.number(entrants)})`}
          />
          {podium.length > 0 && <Podium entries={podium} />}
        </Stack>
      }
      empty={
        rows.length === 0 && (
          <EmptyState
            icon="account-group-outline"
            title={t(finished ? 'tournaments.noEntrantsFinished' : 'tournaments.noEntrants')}
          />
        )
      }
      renderItem={({ item }) => <RankRow {...item} />}
    />
  );
}
