import { useTranslation } from 'react-i18next';
import TournamentForm from '../../components/admin/TournamentForm';
import QueryState from '../../components/ui/QueryState';
import Screen from '../../components/ui/Screen';
import { useGetQuotesQuery } from '../../store/marketApi';
import { useGetTournamentQuery } from '../../store/tournamentsApi';

function NewTournament() {
  const query = useGetQuotesQuery();
  return (
    <QueryState query={query}>
      {({ market }) => <TournamentForm now={new Date(market.now)} />}
    </QueryState>
  );
}

function StoredTournament({ id }) {
  const query = useGetTournamentQuery(id);
  return (
    <QueryState query={query}>
      {(tournament) => (
        // A cached copy shows first, so the form starts again if the fresh one differs.
        <TournamentForm
          key={['name', 'metric', 'startAt', 'endAt'].map((field) => tournament[field]).join()}
          tournament={tournament}
        />
      )}
    </QueryState>
  );
}

export default function AdminTournamentScreen({ route }) {
  const { t } = useTranslation();
  const id = route.params?.id;
  return (
    <Screen title={t(id ? 'admin.editTournament' : 'admin.newTournament')}>
      {id ? <StoredTournament id={id} /> : <NewTournament />}
    </Screen>
  );
}
