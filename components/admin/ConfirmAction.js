import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import ConfirmDialog from '../ui/ConfirmDialog';

/** Asks before an admin's action on a person, and stays open with the reason if it is refused. */
export default function ConfirmAction({ action, name, danger, run, onClose }) {
  const { t } = useTranslation();
  const form = useForm({});
  return (
    <ConfirmDialog
      visible
      title={t(`admin.${action}.title`, { name })}
      message={t(`admin.${action}.message`)}
      confirmLabel={t(`admin.${action}.confirm`)}
      danger={danger}
      loading={form.busy}
      error={form.error}
      onConfirm={async () => (await form.submit(run)) && onClose()}
      onCancel={onClose}
    />
  );
}
