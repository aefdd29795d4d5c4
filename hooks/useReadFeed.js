import { useEffect, useState } from 'react';
import { useMarkReadMutation } from '../store/alertsApi';
import useIsLive from './useIsLive';
import useOffline from './useOffline';

/** Marks these entries read while they are in view. Returns those that were new on this visit. */
export default function useReadFeed(unreadIds) {
  const [markRead] = useMarkReadMutation();
  const offline = useOffline();
  const reading = useIsLive() && !offline;
  const [fresh, setFresh] = useState([]);
  if (unreadIds.some((id) => !fresh.includes(id))) setFresh([...fresh, ...unreadIds]);

  const joinedIds = unreadIds.join();
  useEffect(() => {
    if (reading && joinedIds) markRead(joinedIds.split(','));
  }, [joinedIds, markRead, reading]);

  return fresh;
}
