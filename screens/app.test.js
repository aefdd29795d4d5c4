import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { API_ADDRESS } from '../services/apiAddress';
import { client } from '../services/client';
import { tokenStore } from '../services/tokenStore';
import { launch, press, type, withStandIn } from './testing/phone';

const fake = withStandIn({ demo: true });
const buyPtt = (user) =>
  user.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 });

async function userWithShares(options) {
  const user = await fake.newUser(options);
  await buyPtt(user);
  await fake.step({ quotes: [{ symbol: 'PTT', last: 35 }] });
  return user;
}

describe('signing in', () => {
  test('a phone looks for the backend on the computer that serves its code, for 10 s', () => {
    expect(API_ADDRESS).toBe('http://192.0.2.7:4000/api');
    expect(client.defaults.timeout).toBe(10_000);
  });

  test('a new account picks a name and a language, and its token goes to the keychain only', async () => {
    await launch();
    await press('Sign in or create account');
    await type('Username', 'newcomer');
    await type('Password', 'long enough now');
    fireEvent(screen.getByLabelText('Password'), 'submitEditing');
    await screen.findByText('Sign-in failed, try again');

    await press('Create account', 'tab');
    await press('Create account');
    await type('Display name', 'ใบเฟิร์น');
    await press('ไทย', 'tab');
    await press('เริ่มเทรด');
    expect(await screen.findByTestId('nav')).toHaveTextContent('1,000,000.00บาท');

    const token = await tokenStore.read();
    expect((await fake.client(token).get('/profile')).body).toMatchObject({ locale: 'th' });
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(stored)).not.toContain(token);
  });

  test('a 401 returns to Sign-in and forgets the user', async () => {
    await launch(await userWithShares());
    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).toContain('tamtrade.cache.2:/portfolio'),
    );
    await fake.setSwitches({ unauthorized: true });
    await screen.findByText(/You were signed out/);
    expect(await tokenStore.read()).toBeNull();
    expect(String(await AsyncStorage.getAllKeys())).not.toContain('cache');
  });
});

describe('a server that is slow, down or refusing', () => {
  test.each([
    ['times out', { delayMs: 60_000 }],
    ['hangs up', { fail: 'hangUp' }],
    ['is restarting', { fail: 503 }],
  ])('when it %s, the saved data stays, read-only, until it is back', async (_name, fault) => {
    await launch(await userWithShares(), 'ticker/PTT');
    await screen.findByTestId('position');
    await screen.findByRole('button', { name: 'Buy' });
    client.defaults.timeout = 1000;
    await fake.setSwitches(fault);
    await screen.findByText(/^Offline · showing data saved/);
    for (const button of await screen.findAllByRole('button', { name: 'Offline' }))
      expect(button).toBeDisabled();
    expect(screen.getByTestId('last')).toHaveTextContent(/35\.00/);

    await fake.setSwitches();
    expect(await screen.findByRole('button', { name: 'Buy' })).toBeEnabled();
  });

  test('a fault in one route shows as an error with a retry, not as being offline', async () => {
    await fake.setSwitches({ fail: 500, only: '/strategies' });
    await launch(await fake.newUser(), 'strategies');
    await screen.findByText('This could not be loaded');
    expect(screen.queryByText(/^Offline/)).toBeNull();
    await fake.setSwitches();
    await press('Try again');
    await screen.findByText('No strategies yet');
  });

  test('a refusal shows beside its field, and what was typed stays', async () => {
    const taken = await fake.newUser();
    const { message } = (await fake.admin.patch('/profile', { displayName: taken.displayName }))
      .body;
    await launch(await fake.newUser(), 'profile');
    await press('Change name');
    await type('Display name', taken.displayName);
    await press('Save');
    await screen.findByText(message);
    expect(screen.getByLabelText('Display name')).toHaveDisplayValue(taken.displayName);
  });
});

describe('trading and copying', () => {
  test('the ticket checks the lot, totals the order and places it', async () => {
    const ann = await fake.newUser();
    await fake.step({ quotes: [{ symbol: 'PTT', last: 35 }] });
    await launch(ann, 'ticker/PTT');
    await screen.findByTestId('last');
    await press('Buy');
    await type('Quantity', '150');
    await press('Place buy order');
    await screen.findAllByText('Quantity must be a multiple of 100');
    await type('Quantity', '๑๐๐');
    expect(screen.getByTestId('ticket-net')).toHaveTextContent(/3,550\.00/);
    await press('Place buy order');
    await screen.findByText('Order placed: Buy 100 PTT');
    await fake.step();
    expect((await ann.get('/portfolio')).body.cash).toBe(996_450);
  });

  test('with notifications denied, a Master’s trade still reaches the feed and can be copied', async () => {
    const [master, ann] = [await fake.newUser({ master: true }), await fake.newUser()];
    await launch(ann, `masters/${master.id}`);
    await press('Follow');
    await press('Alert only', 'tab');
    await press('Start following');
    await waitFor(async () => expect((await ann.get('/follows')).body.items).toHaveLength(1));
    await screen.findByRole('button', { name: 'Pause' });
    await press('Back');
    await press('Back');
    await buyPtt(master);
    await fake.step();
    await press('Alerts, 1 unread');
    await press(/Copy now/);
    expect(await screen.findByLabelText('Quantity')).toHaveDisplayValue('2,800');
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('switching a notification on asks for permission, and says when it is denied', async () => {
    await launch(await fake.newUser(), 'profile');
    const toggle = await screen.findByLabelText('Masters’ trades');
    fireEvent(toggle, 'valueChange', false);
    fireEvent(toggle, 'valueChange', true);
    expect(await screen.findByText(/alerts stay in the app’s feed/)).toBeOnTheScreen();
  });
});

test.each([
  ['market', 'ADVANC'],
  ['masters', 'Simulated'],
  ['tournaments', /Weekly Cup/],
  ['orders', 'No orders yet — open Market'],
  ['alerts', 'Follow a Master to get alerts'],
  ['follows', 'My follows'],
  ['points', 'Points'],
  ['strategy', 'Tickers'],
  ['admin/tournament', 'Name'],
])('tamtrade://%s opens its screen', async (link, text) => {
  await launch(fake.admin, link);
  expect((await screen.findAllByText(text))[0]).toBeOnTheScreen();
});
