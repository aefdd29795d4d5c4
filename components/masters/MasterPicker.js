import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useDebounced from '../../hooks/useDebounced';
import { USUAL_PERIOD } from '../../rules/masters/periods';
import { useGetMastersInfiniteQuery } from '../../store/mastersApi';
import AppText from '../ui/AppText';
import QueryState from '../ui/QueryState';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import MasterRow from './MasterRow';
import MasterSearchField from './MasterSearchField';

const ORDER = { sort: 'return', period: USUAL_PERIOD };
const LISTED = 30;

/** A sheet for choosing a Master who is not among `takenIds`. */
export default function MasterPicker({ takenIds, onPick, onClose }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim()) || undefined;
  const query = useGetMastersInfiniteQuery({ ...ORDER, q, limit: LISTED });

  function list({ pages: [{ items, next }] }) {
    const free = items.filter(({ id }) => !takenIds.includes(id));
    return (
      <Stack gap={8}>
        {free.map((master) => (
          <MasterRow key={master.id} master={master} {...ORDER} onOpen={onPick} />
        ))}
        {(next || free.length === 0) && (
          <AppText tone="muted" align="center">
            {next ? t('compare.searchForMore', { number: LISTED }) : t('masters.noMatch')}
          </AppText>
        )}
      </Stack>
    );
  }

  return (
    <Sheet visible title={t('compare.add')} onClose={onClose}>
      <MasterSearchField value={typed} onChangeText={setTyped} />
      <QueryState query={query}>{list}</QueryState>
    </Sheet>
  );
}
