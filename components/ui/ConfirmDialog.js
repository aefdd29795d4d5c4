import { useTranslation } from 'react-i18next';
import Banner from './Banner';
import Button from './Button';
import Dialog from './Dialog';
import Stack from './Stack';

export default function ConfirmDialog({
  confirmLabel,
  cancelLabel,
  danger,
  loading,
  error,
  onConfirm,
  onCancel,
  ...dialog
}) {
  const { t } = useTranslation();
  return (
    <Dialog onClose={onCancel} {...dialog}>
      <Banner tone="down" text={error} />
      <Stack gap={8}>
        <Button
          title={confirmLabel ?? t('common.confirm')}
          variant={danger ? 'sell' : 'primary'}
          loading={loading}
          onPress={onConfirm}
        />
        <Button title={cancelLabel ?? t('common.cancel')} variant="secondary" onPress={onCancel} />
      </Stack>
    </Dialog>
  );
}
