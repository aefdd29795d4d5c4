import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Comparison, { COMPARED_TONES } from '../components/masters/Comparison';
import MasterPicker from '../components/masters/MasterPicker';
import Banner from '../components/ui/Banner';
import Chip from '../components/ui/Chip';
import EmptyState from '../components/ui/EmptyState';
import Loading from '../components/ui/Loading';
import Row from '../components/ui/Row';
import Screen from '../components/ui/Screen';
import useLiveQuery from '../hooks/useLiveQuery';
import { useGetMasterQuery } from '../store/mastersApi';

const MOST = COMPARED_TONES.length;

const useMaster = (id) => useLiveQuery(useGetMasterQuery, id ?? skipToken);

export default function CompareMastersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  const ids = [...new Set(route.params?.ids?.match?.(/[\w-]+/g))].slice(0, MOST);
  const setIds = (chosen) => navigation.setParams({ ids: chosen.join() });
  const remove = (id) => setIds(ids.filter((other) => other !== id));

  const queries = [useMaster(ids[0]), useMaster(ids[1]), useMaster(ids[2])].slice(0, ids.length);
  const isGone = ({ error }) => error?.status === 404;
  const profiles = queries.flatMap((query, at) =>
    query.currentData && !isGone(query) ? { ...query.currentData, tone: COMPARED_TONES[at] } : [],
  );

  function stateOf(query, at) {
    const key = ids[at];
    if (isGone(query)) {
      const removal = { action: t('compare.remove'), onAction: () => remove(key) };
      return <Banner key={key} text={t('compare.gone')} {...removal} />;
    }
    if (query.currentData) return null;
    if (!query.error) return <Loading key={key} />;
    const retry = { action: t('common.retry'), onAction: query.refetch };
    return <Banner key={key} tone="down" text={query.error.message} {...retry} />;
  }

  return (
    <Screen title={t('compare.title')}>
      {ids.length === 0 ? (
        <EmptyState
          icon="compare-horizontal"
          title={t('compare.empty')}
          text={t('compare.emptyText')}
          action={t('compare.add')}
          onAction={() => setPicking(true)}
        />
      ) : (
        <Row wrap style={styles.chips}>
          {profiles.map(({ id, displayName, tone }) => (
            <Chip
              key={id}
              selected
              icon="close"
              tone={tone}
              label={displayName}
              onPress={() => remove(id)}
            />
          ))}
          {ids.length < MOST && (
            <Chip icon="plus" label={t('compare.add')} onPress={() => setPicking(true)} />
          )}
        </Row>
      )}
      {queries.map(stateOf)}
      {profiles.length > 0 && <Comparison profiles={profiles} />}
      {picking && (
        <MasterPicker
          takenIds={ids}
          onClose={() => setPicking(false)}
          onPick={(id) => {
            setPicking(false);
            setIds([...ids, id]);
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  chips: { rowGap: 0 },
});
