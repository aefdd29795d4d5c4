import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { alertHeadline, pendingHeadline } from '../services/alertText';
import { AlertNotifier } from '../services/AlertNotifier';
import { addLocalAlert } from '../store/alertsApi';
import useAlertFeed from './useAlertFeed';
import useFormat from './useFormat';
import usePreference from './usePreference';
import useToast from './useToast';

// Coming back to the app after a while should not set off a notification for everything missed.
const MOST_AT_ONCE = 3;
const GOOD_NEWS = [
  ...['orderTriggered', 'orderFilled', 'orderOpened', 'priceAlert', 'dividendPaid'],
  ...[
    'copyDigest',
    'newFollowers',
    'becameMaster',
    'tournamentPrize',
    'weeklyPrize',
    'accountRestored',
  ],
];

const toneOf = ({ kind, params }) =>
  GOOD_NEWS.includes(kind) || params.tone === 'good' || params.exit === 'takeProfit'
    ? 'up'
    : 'down';

const report = (error) => console.warn('Notifications are not available', error);

/** Calls `onArrival` for each entry that has turned unread, as a skipped copy does, oldest first. */
function useArrivals(loaded, entries, onArrival) {
  const seen = useRef(null);
  const arrive = useEffectEvent(onArrival);
  useEffect(() => {
    if (!loaded) return;
    const before = seen.current;
    const unread = entries.filter(({ read }) => !read);
    seen.current = new Set(unread.map(({ id }) => id));
    if (!before) return;
    const fresh = unread.filter(({ id }) => !before.has(id));
    for (const entry of fresh.slice(0, MOST_AT_ONCE).reverse()) arrive(entry);
  }, [loaded, entries]);
}

/** Announces what arrives in the feed, as far as the user's switches and the device allow. */
export default function useFeedNotifications() {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { loaded, items, pending, notices } = useAlertFeed();
  const [notifyAlerts] = usePreference('notifyAlerts');
  const [notifyOrders] = usePreference('notifyOrders');

  function announce(body, { own = false, tone = 'up' } = {}) {
    if (!(own ? notifyOrders : notifyAlerts)) return;
    const message = { title: t('shell.brand'), body, own };
    AlertNotifier.announce(message, () => toast(body, tone)).catch(report);
  }

  const onAlert = useEffectEvent((alert) => {
    dispatch(addLocalAlert(alert));
    announce(alertHeadline(alert, t, format));
  });

  useEffect(() => {
    AlertNotifier.register().catch(report);
    return AlertNotifier.onAlert((alert) => onAlert(alert));
  }, []);
  useEffect(() => AlertNotifier.onOpen(() => navigation.navigate('Alerts')), [navigation]);

  useArrivals(loaded, items, AlertNotifier.raise);
  useArrivals(loaded, pending, (order) => announce(pendingHeadline(order, t)));
  useArrivals(loaded, notices, (notice) => {
    const ofCopying = notice.params.followId || notice.kind === 'copyDigest';
    announce(notice.message, { own: !ofCopying, tone: toneOf(notice) });
  });
}
