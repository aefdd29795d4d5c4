import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useOffline from '../../hooks/useOffline';
import { useUpdateFollowMutation } from '../../store/followsApi';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import FollowSheet from './FollowSheet';
import { needsAmount } from './followText';
import UnfollowDialog from './UnfollowDialog';

const RESUME = { active: true, paused: false };
// A follow that only alerts has no copying to pause, so its alerts stop.
const PAUSE = { auto: { paused: true }, alert: { active: false } };

export default function FollowActions({ follow, onUnfollowed }) {
  const { t } = useTranslation();
  const offline = useOffline();
  const [opened, setOpened] = useState(null);
  const [update, { error, isLoading, reset }] = useUpdateFollowMutation();
  const running = follow.active && !follow.paused;
  const close = () => setOpened(null);
  const button = (key, variant, onPress, loading) => (
    <Button small grow title={t(key)} disabled={offline} {...{ variant, onPress, loading }} />
  );

  function edit() {
    reset();
    setOpened('edit');
  }

  function toggle() {
    if (needsAmount(follow)) setOpened('restart');
    else update({ id: follow.id, ...(running ? PAUSE[follow.mode] : RESUME) });
  }

  return (
    <Stack gap={8}>
      <Banner tone="down" text={error?.message} />
      <Row>
        {button('unfollow.action', 'danger', () => setOpened('unfollow'))}
        {follow.stopReason !== 'deleted' &&
          button(
            running ? 'follows.pause' : 'follows.resume',
            running ? 'secondary' : 'primary',
            toggle,
            isLoading,
          )}
        {button('common.edit', running ? 'primary' : 'secondary', edit)}
      </Row>
      <FollowSheet
        master={{ id: follow.masterId, displayName: follow.masterName }}
        follow={follow}
        editing={opened === 'edit'}
        visible={opened === 'edit' || opened === 'restart'}
        onClose={close}
      />
      {opened === 'unfollow' && (
        <UnfollowDialog follow={follow} onClose={close} onDone={onUnfollowed} />
      )}
    </Stack>
  );
}
