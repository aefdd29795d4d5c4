import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Sheet from '../ui/Sheet';

export default function ResetCodeSheet({ name, code, expiresAt, onClose }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Sheet visible title={t('admin.resetCode.button')} onClose={onClose}>
      <Card lead>
        <AppText variant="display" align="center" numeric selectable testID="reset-code">
          {code}
        </AppText>
      </Card>
      <AppText tone="muted">
        {t('admin.resetCode.issued', { name, time: format.dateTime(expiresAt) })}
      </AppText>
    </Sheet>
  );
}
