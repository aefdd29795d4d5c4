import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { AlertNotifier } from '../services/AlertNotifier';
import { launch, withStandIn } from './testing/phone';

const fake = withStandIn();
const tick = () => fake.step({ quotes: [{ symbol: 'PTT', last: 40 }] });
const notified = () =>
  Notifications.scheduleNotificationAsync.mock.calls.map(([{ content }]) => content.body);

/** Opens the app as a Follower. `buy` makes their Master trade. */
async function follow(permission, link = 'alerts') {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: permission });
  Notifications.scheduleNotificationAsync.mockClear();
  const [master, user] = [await fake.newUser({ master: true }), await fake.newUser()];
  const settings = { mode: 'alert', allocationPct: 10, perTradeCapThb: 100_000 };
  await user.post('/follows', { masterId: master.id, ...settings });
  await launch(user, link);
  async function buy() {
    await master.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 });
    await tick();
  }
  return { user, buy };
}

test('an alert raises one notification, and is read once the feed shows it', async () => {
  const { user, buy } = await follow('granted');
  await screen.findByText('Nothing new');
  await buy();

  await screen.findByText('Bought 100 shares at ฿40.00');
  await waitFor(async () => expect((await user.get('/alerts')).body.items[0].read).toBe(true));
  expect(notified()).toEqual([expect.stringContaining('bought 100 PTT at ฿40.00')]);
});

test('with permission denied, an alert stays in the feed', async () => {
  const { buy } = await follow('denied');
  await screen.findByText('Nothing new');
  await buy();

  await screen.findByRole('button', { name: 'Copy now' });
  expect(notified()).toEqual([]);
  expect(screen.queryByTestId('toast')).toBeNull();
});

test('switching alert notifications off leaves only the badge', async () => {
  const { buy } = await follow('granted', 'profile');
  fireEvent(await screen.findByLabelText('Masters’ trades'), 'valueChange', false);
  await buy();

  await screen.findByRole('button', { name: /1 unread/ });
  expect(notified()).toEqual([]);
});

test('the local notifier raises alerts into the feed from a call and from a timer', async () => {
  await follow('granted');
  await screen.findByText('Nothing new');
  const { now } = (await fake.admin.get('/alerts')).body;
  const alert = (qty) => ({
    id: `local-${qty}`,
    masterName: 'Test',
    symbol: 'PTT',
    side: 'buy',
    qty,
    price: 40,
    status: 'expired',
    createdAt: now,
    expiresAt: now,
  });

  AlertNotifier.raise(alert(300));
  await screen.findByText('Bought 300 shares at ฿40.00');
  const stop = AlertNotifier.raiseEvery(200, () => alert(700));
  await screen.findByText('Bought 700 shares at ฿40.00').finally(stop);
  expect(notified()).toContain('Test bought 300 PTT at ฿40.00');
});

test('a device keeps its handle', async () => {
  expect(await AlertNotifier.register()).toEqual(await AlertNotifier.register());
});
