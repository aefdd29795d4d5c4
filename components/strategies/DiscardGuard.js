import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import ConfirmDialog from '../ui/ConfirmDialog';

/** Asks before the screen is left while it has `unsaved` changes. */
export default function DiscardGuard({ unsaved }) {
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
      title={t('strategies.discardTitle')}
      message={t('strategies.discardMessage')}
      confirmLabel={t('strategies.discard')}
      cancelLabel={t('strategies.keepEditing')}
      onConfirm={discard}
      onCancel={() => setLeaving(null)}
    />
  );
}
