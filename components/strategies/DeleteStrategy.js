import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import { useDeleteStrategyMutation } from '../../store/strategiesApi';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconButton from '../ui/IconButton';

export default function DeleteStrategy({ strategy, onDeleted }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const [remove] = useDeleteStrategyMutation();
  const form = useForm({});

  async function confirm() {
    if (!(await form.submit(() => remove(strategy.id).unwrap()))) return;
    setAsking(false);
    onDeleted();
  }

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label={t('common.delete')}
        tone="down"
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('strategies.deleteTitle', { name: strategy.name })}
        message={t('strategies.deleteMessage')}
        confirmLabel={t('common.delete')}
        loading={form.busy}
        error={form.error}
        onConfirm={confirm}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
