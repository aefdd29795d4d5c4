import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import ConfirmDialog from '../ui/ConfirmDialog';
import MenuRow from '../ui/MenuRow';

/** A row whose action cannot be undone, so it asks first. `texts` is the key of its wording. */
export default function ConfirmedRow({ icon, texts, params, action }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  const form = useForm({});

  function close() {
    form.clearErrors();
    setAsking(false);
  }

  return (
    <>
      <MenuRow icon={icon} tone="down" label={t(`${texts}.row`)} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t(`${texts}.title`)}
        message={t(`${texts}.message`, params)}
        confirmLabel={t(`${texts}.confirm`)}
        loading={form.busy}
        error={form.error}
        onConfirm={async () => (await form.submit(action)) && close()}
        onCancel={close}
      />
    </>
  );
}
