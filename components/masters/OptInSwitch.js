import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useOffline from '../../hooks/useOffline';
import { useUpdateProfileMutation } from '../../store/profileApi';
import Banner from '../ui/Banner';
import ConfirmDialog from '../ui/ConfirmDialog';
import SwitchRow from '../ui/SwitchRow';

/** Opts in or out. A Master is asked first, since leaving stops everyone who follows them. */
export default function OptInSwitch({ optedIn, isMaster }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const [updateProfile, { isLoading, error }] = useUpdateProfileMutation();
  const [asking, setAsking] = useState(false);

  async function save(wanted) {
    await updateProfile({ isMaster: wanted });
    setAsking(false);
  }

  return (
    <>
      <SwitchRow
        label={t('myStanding.optIn')}
        help={t('myStanding.optInHelp')}
        value={optedIn}
        disabled={offline || isLoading}
        onChange={(wanted) => (isMaster ? setAsking(true) : save(wanted))}
      />
      <Banner tone="down" text={error?.message} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('myStanding.leaveTitle')}
        message={t('myStanding.leaveText')}
        confirmLabel={t('myStanding.leave')}
        loading={isLoading}
        onConfirm={() => save(false)}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
