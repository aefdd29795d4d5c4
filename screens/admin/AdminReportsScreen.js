import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmAction from '../../components/admin/ConfirmAction';
import PersonCard from '../../components/admin/PersonCard';
import AppText from '../../components/ui/AppText';
import Button from '../../components/ui/Button';
import EmptyState from '../../components/ui/EmptyState';
import PagedList from '../../components/ui/PagedList';
import Row from '../../components/ui/Row';
import Screen from '../../components/ui/Screen';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import { useCloseReportMutation, useGetReportsInfiniteQuery } from '../../store/mastersApi';

const ACTIONS = { keepText: 'secondary', clearText: 'danger' };

export default function AdminReportsScreen() {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [asked, setAsked] = useState(null);
  const query = useGetReportsInfiniteQuery();
  const [closeReport] = useCloseReportMutation();

  async function run() {
    await closeReport({ id: asked.report.id, clear: asked.action === 'clearText' }).unwrap();
    toast(t(`admin.${asked.action}.done`));
  }

  const renderItem = ({ item: report }) => (
    <PersonCard
      name={report.displayName}
      caption={`${t(`reports.kind.${report.kind}`)} · ${format.dateTime(report.createdAt)}`}
    >
      <AppText>{report.text}</AppText>
      <Row>
        {Object.entries(ACTIONS).map(([action, variant]) => (
          <Button
            key={action}
            small
            grow
            needsNetwork
            variant={variant}
            title={t(`admin.${action}.confirm`)}
            onPress={() => setAsked({ report, action })}
          />
        ))}
      </Row>
    </PersonCard>
  );

  return (
    <Screen title={t('reports.title')} scroll={false}>
      <PagedList
        query={query}
        renderItem={renderItem}
        empty={
          <EmptyState
            icon="flag-outline"
            title={t('reports.empty')}
            text={t('reports.emptyText')}
          />
        }
      />
      {asked && (
        <ConfirmAction
          action={asked.action}
          name={asked.report.displayName}
          danger={asked.action === 'clearText'}
          run={run}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
