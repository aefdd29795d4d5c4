import { useTranslation } from 'react-i18next';
import useOffline from '../../hooks/useOffline';
import useToast from '../../hooks/useToast';
import { useGetWatchlistQuery, useSetWatchedMutation } from '../../store/marketApi';
import IconButton from '../ui/IconButton';

export default function WatchButton({ symbol }) {
  const { t } = useTranslation();
  const toast = useToast();
  const offline = useOffline();
  const watched = useGetWatchlistQuery().data?.symbols.includes(symbol) ?? false;
  const [setWatched] = useSetWatchedMutation();

  async function toggle() {
    const { error } = await setWatched({ symbol, watched: !watched });
    if (error) toast(error.message, 'down');
  }

  return (
    <IconButton
      icon={watched ? 'star' : 'star-outline'}
      tone={watched ? 'gold' : 'text'}
      label={t(watched ? 'ticker.unwatch' : 'ticker.watch')}
      disabled={offline}
      onPress={toggle}
    />
  );
}
