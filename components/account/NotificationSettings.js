import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import usePreference from '../../hooks/usePreference';
import { AlertNotifier } from '../../services/AlertNotifier';
import Banner from '../ui/Banner';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import SwitchRow from '../ui/SwitchRow';

function NotificationSwitch({ name, onEnable }) {
  const { t } = useTranslation();
  const [enabled, setEnabled] = usePreference(name);
  return (
    <SwitchRow
      label={t(`account.${name}`)}
      help={t(`account.${name}Help`)}
      value={enabled}
      onChange={(value) => {
        setEnabled(value);
        if (value) onEnable();
      }}
    />
  );
}

export default function NotificationSettings() {
  const { t } = useTranslation();
  const [denied, setDenied] = useState(false);
  const askPermission = async () => setDenied(!(await AlertNotifier.requestPermission()));
  return (
    <Card>
      <NotificationSwitch name="notifyAlerts" onEnable={askPermission} />
      <Divider />
      <NotificationSwitch name="notifyOrders" onEnable={askPermission} />
      <Banner text={denied && t('account.permissionDenied')} />
    </Card>
  );
}
