import { useTranslation } from 'react-i18next';
import TournamentList from '../../components/tournaments/TournamentList';
import Button from '../../components/ui/Button';
import Screen from '../../components/ui/Screen';

export default function AdminTournamentsScreen({ navigation }) {
  const { t } = useTranslation();
  const open = ({ id, status }) =>
    navigation.navigate(status === 'finished' ? 'TournamentDetail' : 'AdminTournament', { id });

  return (
    <Screen
      title={t('admin.manageTournaments')}
      scroll={false}
      footer={
        <Button
          title={t('admin.newTournament')}
          icon="plus"
          needsNetwork
          onPress={() => navigation.navigate('AdminTournament')}
        />
      }
    >
      <TournamentList onOpen={open} />
    </Screen>
  );
}
