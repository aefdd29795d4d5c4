import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import ConfirmedRow from '../components/account/ConfirmedRow';
import DisplayNameSheet from '../components/account/DisplayNameSheet';
import LanguageChoice from '../components/account/LanguageChoice';
import NotificationSettings from '../components/account/NotificationSettings';
import PasswordSheet from '../components/account/PasswordSheet';
import ProfileSummary from '../components/account/ProfileSummary';
import BioRow from '../components/masters/BioRow';
import OptInSwitch from '../components/masters/OptInSwitch';
import Banner from '../components/ui/Banner';
import Card from '../components/ui/Card';
import MenuRow from '../components/ui/MenuRow';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import useFormat from '../hooks/useFormat';
import useLiveQuery from '../hooks/useLiveQuery';
import useProfile from '../hooks/useProfile';
import useToast from '../hooks/useToast';
import { useGetPortfolioQuery, useResetPortfolioMutation } from '../store/portfolioApi';
import {
  useDeleteAccountMutation,
  useGetProfileQuery,
  useUpdateProfileMutation,
} from '../store/profileApi';
import { endSession } from '../store/sessionActions';

export default function ProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useDispatch();
  const toast = useToast();
  const profile = useProfile();
  const profileQuery = useLiveQuery(useGetProfileQuery);
  const portfolio = useLiveQuery(useGetPortfolioQuery);
  const [updateProfile] = useUpdateProfileMutation();
  const [resetPortfolio] = useResetPortfolioMutation();
  const [deleteAccount] = useDeleteAccountMutation();
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);

  const link = (icon, label, screen) => (
    <MenuRow icon={icon} label={label} onPress={() => navigation.navigate(screen)} />
  );

  async function changeLanguage(locale) {
    const { error } = await updateProfile({ locale });
    if (error) toast(error.message, 'down');
  }

  async function reset() {
    await resetPortfolio().unwrap();
    toast(t('account.reset.done'));
  }

  const remove = () => deleteAccount().unwrap();

  return (
    <Screen onRefresh={() => Promise.all([profileQuery.refetch(), portfolio.refetch()])}>
      <ProfileSummary profile={profile} portfolio={portfolio.data} />
      <Banner tone="down" text={profile.suspended && t('account.suspended')} />
      {link('account-heart', t('account.follows'), 'Follows')}
      {profile.isMaster && link('account-group', t('account.followers'), 'Followers')}
      {link('star-circle', t('account.points'), 'Points')}
      {profile.role === 'admin' && link('shield-account', t('account.admin'), 'Admin')}
      <Card>
        <OptInSwitch optedIn={profile.optedIn} isMaster={profile.isMaster} />
      </Card>
      {profile.optedIn && <BioRow />}

      <SectionTitle title={t('account.language')} />
      <LanguageChoice onChange={changeLanguage} />

      <SectionTitle title={t('account.notifications')} />
      <NotificationSettings />

      <SectionTitle title={t('account.title')} />
      <MenuRow
        icon="account-edit"
        label={t('account.changeName')}
        onPress={() => setSheet('name')}
      />
      <MenuRow
        icon="lock"
        label={t('account.changePassword')}
        onPress={() => setSheet('password')}
      />
      <MenuRow icon="logout" label={t('account.signOut')} onPress={() => dispatch(endSession())} />
      <ConfirmedRow
        icon="restart"
        texts="account.reset"
        params={{ cash: format.bahtShort(portfolio.data?.startCash) }}
        action={reset}
      />
      <ConfirmedRow icon="delete-outline" texts="account.deletion" action={remove} />

      {sheet === 'name' && <DisplayNameSheet onClose={closeSheet} />}
      {sheet === 'password' && <PasswordSheet onClose={closeSheet} />}
    </Screen>
  );
}
