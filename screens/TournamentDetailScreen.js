import { useTranslation } from 'react-i18next';
import JoinButton from '../components/tournaments/JoinButton';
import Leaderboard from '../components/tournaments/Leaderboard';
import OwnPlace from '../components/tournaments/OwnPlace';
import TournamentFacts from '../components/tournaments/TournamentFacts';
import QueryState from '../components/ui/QueryState';
import Screen from '../components/ui/Screen';
import useLiveQuery from '../hooks/useLiveQuery';
import { useGetTournamentQuery } from '../store/tournamentsApi';

function footerFor(tournament) {
  if (!tournament) return null;
  if (tournament.me) return <OwnPlace tournament={tournament} />;
  return tournament.status === 'finished' ? null : <JoinButton tournament={tournament} />;
}

export default function TournamentDetailScreen({ route }) {
  const { t } = useTranslation();
  const query = useLiveQuery(useGetTournamentQuery, route.params.id);

  return (
    <Screen title={t('tournaments.detailTitle')} scroll={false} footer={footerFor(query.data)}>
      <QueryState query={query}>
        {(tournament) => (
          <Leaderboard
            tournament={tournament}
            header={<TournamentFacts tournament={tournament} />}
            onRefresh={query.refetch}
          />
        )}
      </QueryState>
    </Screen>
  );
}
