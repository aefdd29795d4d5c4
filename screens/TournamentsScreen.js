import TournamentList from '../components/tournaments/TournamentList';
import Screen from '../components/ui/Screen';

export default function TournamentsScreen({ navigation }) {
  return (
    <Screen scroll={false}>
      <TournamentList
        joinable
        onOpen={({ id }) => navigation.navigate('TournamentDetail', { id })}
      />
    </Screen>
  );
}
