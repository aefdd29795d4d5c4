import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import useToast from '../../hooks/useToast';
import { useReportTextMutation } from '../../store/mastersApi';
import ConfirmDialog from '../ui/ConfirmDialog';
import IconButton from '../ui/IconButton';

function ReportDialog({ title, about, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm({});
  const [report] = useReportTextMutation();

  const send = () =>
    form.submit(async () => {
      await report(about).unwrap();
      onClose();
      toast(t('reports.sent'));
    });

  return (
    <ConfirmDialog
      visible
      title={title}
      message={t('reports.message')}
      confirmLabel={t('reports.send')}
      loading={form.busy}
      error={form.error}
      onConfirm={send}
      onCancel={onClose}
    />
  );
}

/** Reports a Master's bio, or with `orderId` the note on that order. */
export default function ReportButton({ masterId, orderId }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const title = t(orderId ? 'reports.reportNote' : 'reports.reportBio');
  return (
    <>
      <IconButton
        icon="flag-outline"
        size={18}
        tone="dim"
        label={title}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReportDialog
          title={title}
          about={{ masterId, orderId }}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
