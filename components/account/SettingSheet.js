import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Sheet from '../ui/Sheet';

export default function SettingSheet({ form, onSave, children, ...sheet }) {
  const { t } = useTranslation();
  return (
    <Sheet
      visible
      footer={<Button needsNetwork title={t('common.save')} loading={form.busy} onPress={onSave} />}
      {...sheet}
    >
      {children}
      <Banner tone="down" text={form.error} />
    </Sheet>
  );
}
