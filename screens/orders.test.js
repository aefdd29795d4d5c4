import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { launch, press, type, withStandIn } from './testing/phone';

const fake = withStandIn();

const ordersOf = async (user) => (await user.get('/orders')).body.items;

beforeEach(() => fake.step({ quotes: [{ symbol: 'PTT', last: 35, prevClose: 35 }] }));

test('a preset becomes an order on a chosen day, and a failed send loses nothing', async () => {
  const ann = await fake.newUser();
  await launch(ann, 'ticket/PTT?type=conditional');
  await press('Buy the dip');
  await type('Day volume', '1.2m');
  await press('Pick a day');
  await press('20 Jan 2027', 'radio');

  await fake.setSwitches({ fail: 500, only: '/orders' });
  await press('Place buy order');
  await screen.findByText(/No answer/);
  await fake.setSwitches();
  await press('Place buy order');
  await screen.findByText('Order placed: Buy 100 PTT');

  expect(await ordersOf(ann)).toMatchObject([
    { condPrice: 33.94, condVolumeMin: 1_200_000, condJoin: 'and', validUntil: '2027-01-20' },
  ]);
});

test('cancelling an order that has just filled says so', async () => {
  const ann = await fake.newUser();
  const order = { symbol: 'PTT', side: 'buy', type: 'limit', qty: 100, limitPrice: 34 };
  await launch(ann, `orders/${(await ann.post('/orders', order)).body.id}`);
  await screen.findByText('Now 35.00 · 2.86% to go');
  await press('Cancel order');

  await fake.step({ quotes: [{ symbol: 'PTT', last: 33.5 }] });
  await press('Yes, cancel');
  await screen.findByText('This order has already finished');
  expect(await screen.findByText('At ฿33.50', { includeHiddenElements: true })).toBeTruthy();
});

test('a copy past its follow’s budget is warned, with the keyboard up too', async () => {
  await launch(await fake.newUser(), 'ticket/PTT?alertId=any&qty=200&budgetLeft=5000');
  const warning = /passes the follow’s budget \(฿5,000 left\)/;
  await screen.findByText(warning);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 400 } }));
  expect(screen.getAllByText(warning)).toHaveLength(1);
  await type('Quantity', '100');
  expect(screen.queryByText(warning)).toBeNull();
});

test('a position says which of its shares are whose copies', async () => {
  const [master, ann] = [await fake.newUser({ master: true }), await fake.newUser()];
  const settings = { mode: 'auto', allocationPct: 1, perTradeCapThb: 100_000 };
  await ann.post('/follows', { masterId: master.id, ...settings });
  const buy = { symbol: 'PTT', side: 'buy', type: 'market', qty: 100 };
  await Promise.all([master.post('/orders', buy), ann.post('/orders', buy)]);
  await fake.step();
  await fake.step();

  await launch(ann, '');
  const { displayName } = (await master.get('/profile')).body;
  expect(await screen.findByText(/100 your own/)).toHaveTextContent(
    `200 copied from ${displayName}`,
    { exact: false },
  );
});
