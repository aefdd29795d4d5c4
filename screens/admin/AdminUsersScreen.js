import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmAction from '../../components/admin/ConfirmAction';
import ResetCodeSheet from '../../components/admin/ResetCodeSheet';
import UserCard from '../../components/admin/UserCard';
import EmptyState from '../../components/ui/EmptyState';
import Field from '../../components/ui/Field';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import useProfile from '../../hooks/useProfile';
import useToast from '../../hooks/useToast';
import {
  useFindUsersInfiniteQuery,
  useIssueResetCodeMutation,
  useSetSuspensionMutation,
} from '../../store/adminApi';

// A search has one page.
const SEARCH_RESULTS = 50;

export default function AdminUsersScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const me = useProfile();
  const [search, setSearch] = useState('');
  const [asked, setAsked] = useState(null);
  const [resetCode, setResetCode] = useState(null);
  const query = useFindUsersInfiniteQuery(useDeferredValue(search.trim()));
  const shown = query.data?.pages[0].items.length;
  const [setSuspension] = useSetSuspensionMutation();
  const [issueResetCode] = useIssueResetCodeMutation();

  async function run() {
    const { action, user } = asked;
    if (action === 'resetCode') {
      setResetCode({ ...(await issueResetCode(user.id).unwrap()), name: user.displayName });
    } else {
      await setSuspension({ id: user.id, suspended: action === 'suspend' }).unwrap();
      toast(t(`admin.${action}.done`, { name: user.displayName }));
    }
  }

  return (
    <Screen title={t('admin.users')} scroll={false}>
      <PagedList
        query={query}
        header={
          <Field
            label={t('admin.findUser')}
            help={
              search && shown >= SEARCH_RESULTS ? t('admin.narrowSearch', { shown }) : undefined
            }
            icon="magnify"
            value={search}
            onChangeText={setSearch}
            maxLength={64}
            autoCapitalize="none"
            autoCorrect={false}
          />
        }
        empty={
          <EmptyState
            icon="account-search"
            title={t('admin.noUsers')}
            text={t('admin.noUsersText')}
          />
        }
        renderItem={({ item: user }) => (
          <UserCard user={user} onAction={(action) => setAsked({ action, user })} />
        )}
      />
      {asked && (
        <ConfirmAction
          action={
            asked.action === 'suspend' && asked.user.id === me.id ? 'suspendSelf' : asked.action
          }
          name={asked.user.displayName}
          danger={asked.action === 'suspend'}
          run={run}
          onClose={() => setAsked(null)}
        />
      )}
      {resetCode && !asked && <ResetCodeSheet {...resetCode} onClose={() => setResetCode(null)} />}
    </Screen>
  );
}
