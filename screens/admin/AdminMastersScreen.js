import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmAction from '../../components/admin/ConfirmAction';
import PersonCard from '../../components/admin/PersonCard';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Screen from '../../components/ui/Screen';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import { useGetSimulatedMastersQuery, useRetireMasterMutation } from '../../store/adminApi';

export default function AdminMastersScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [asked, setAsked] = useState(null);
  const query = useGetSimulatedMastersQuery();
  const [retire] = useRetireMasterMutation();

  async function run() {
    await retire(asked.id).unwrap();
    toast(t('admin.retire.done', { name: asked.displayName }));
  }

  const renderItem = ({ item: master }) => (
    <PersonCard
      simulated
      name={master.displayName}
      caption={
        master.retired
          ? t('admin.retired')
          : t('admin.trading', { followers: format.number(master.followers) })
      }
      right={
        !master.retired && (
          <Button
            small
            needsNetwork
            variant="secondary"
            title={t('admin.retire.confirm')}
            label={`${t('admin.retire.confirm')}: ${master.displayName}`}
            onPress={() => setAsked(master)}
          />
        )
      }
    />
  );

  return (
    <Screen title={t('admin.simulatedMasters')} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={<EmptyState icon="robot" title={t('admin.noSimulatedMasters')} />}
      />
      {asked && (
        <ConfirmAction
          action="retire"
          name={asked.displayName}
          danger
          run={run}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
