import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from './ConfirmDialog';

/** Asks before the screen is left while it has `unsaved` changes. */
export default function DiscardGuard({ unsaved, message }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState(null);
  usePreventRemove(unsaved, ({ data }) => setLeaving(data.action));

  function discard() {
    setLeaving(null);
    navigation.dispatch(leaving);
  }

  return (
    <ConfirmDialog
      danger
      visible={leaving !== null}
      title={t('common.discardTitle')}
      message={message}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      onConfirm={discard}
      onCancel={() => setLeaving(null)}
    />
  );
}
