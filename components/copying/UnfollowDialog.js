import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import useToast from '../../hooks/useToast';
import { sumOf } from '../../rules/lists.js';
import { useUnfollowMutation } from '../../store/followsApi';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Dialog from '../ui/Dialog';
import Stack from '../ui/Stack';

export default function UnfollowDialog({ follow: { id, masterName, holdings }, onClose, onDone }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [unfollow, { error, isLoading, originalArgs }] = useUnfollowMutation();
  const holds = holdings.length > 0;
  const value = format.baht(sumOf(holdings, (holding) => holding.value));

  async function confirm(shares) {
    if ((await unfollow({ id, shares })).error) return;
    toast(t(`unfollow.done.${shares}`, { masterName }));
    onDone();
  }

  const choice = (shares, title, variant) => (
    <Button
      title={title}
      variant={variant}
      loading={isLoading && originalArgs.shares === shares}
      disabled={isLoading && originalArgs.shares !== shares}
      onPress={() => confirm(shares)}
    />
  );

  return (
    <Dialog
      visible
      title={t('unfollow.title', { masterName })}
      message={t(holds ? 'unfollow.withShares' : 'unfollow.withoutShares', { value })}
      onClose={onClose}
    >
      <Banner tone="down" text={error?.message} />
      <Stack gap={8}>
        {choice('keep', t(holds ? 'unfollow.keep' : 'unfollow.action'), 'primary')}
        {holds && choice('sell', t('unfollow.sell'), 'sell')}
        <Button title={t('common.cancel')} variant="secondary" onPress={onClose} />
      </Stack>
    </Dialog>
  );
}
