import { useTranslation } from 'react-i18next';
import MenuRow from '../../components/ui/MenuRow';
import Screen from '../../components/ui/Screen';

const MENU = [
  { screen: 'AdminTournaments', icon: 'trophy', title: 'tournaments.title' },
  { screen: 'AdminPointRules', icon: 'star-circle', title: 'admin.pointRules' },
  { screen: 'AdminUsers', icon: 'account-search', title: 'admin.users' },
  { screen: 'AdminMasters', icon: 'robot', title: 'admin.simulatedMasters' },
  { screen: 'AdminReports', icon: 'flag-outline', title: 'reports.title' },
  { screen: 'AdminLog', icon: 'history', title: 'admin.log' },
];

export default function AdminScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('admin.title')}>
      {MENU.map(({ screen, icon, title }) => (
        <MenuRow
          key={screen}
          icon={icon}
          label={t(title)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Screen>
  );
}
