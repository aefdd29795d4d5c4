import assert from 'node:assert/strict';
import { EventEmitter } from 'node:events';
import { after, before, test } from 'node:test';
import { withPrices } from '../../rules/live/board.js';
import { orderAt, portfolioOn, quoteAt, quotesAt } from '../../rules/live/repricing.js';
import { CLOSE, createListeners, LIVE_LIMITS } from '../services/live/listeners.js';
import { bodyOf, eventually, spawnBackend, startTestBackend } from './support/index.js';
import { connectLive } from './support/liveClient.js';

let api;
before(async () => (api = await startTestBackend()));
after(() => api.stop());

const listen = (user, url = api.url) => connectLive(url, user.token).ready();
const order = async (user, terms) =>
  bodyOf(
    await user.post('/orders', { symbol: 'PTT', side: 'buy', type: 'market', qty: 100, ...terms }),
  );

async function moveTo(live, last, more) {
  await api.step({ quotes: [{ symbol: 'PTT', last, ...more }] });
  await eventually(() => live.last('PTT') === last * 100);
}

test('what the app works out from the socket is what the routes answer', async () => {
  const ann = await api.newUser();
  const live = await listen(ann);
  await order(ann);
  await moveTo(live, 35, { prevClose: 35 });
  const { id } = await order(ann, { side: 'sell', type: 'conditional', trailPct: 5 });
  await moveTo(live, 35.5);

  const repricers = {
    '/quotes': quotesAt,
    '/quotes/PTT': quoteAt,
    '/portfolio': portfolioOn,
    [`/orders/${id}`]: orderAt,
  };
  const earlier = {};
  for (const path of Object.keys(repricers)) earlier[path] = bodyOf(await ann.get(path));
  await moveTo(live, 37, { volume: 12_345, bidVol: 900 });
  for (const [path, reprice] of Object.entries(repricers)) {
    const answer = bodyOf(await ann.get(path));
    const workedOut = reprice(earlier[path], withPrices(live.board));
    assert.notDeepEqual(earlier[path], answer);
    // A company's ratios are not on the board.
    assert.deepEqual({ ...workedOut, company: null }, { ...answer, company: null }, path);
  }
});

test('the board follows the roll, which no move can say', async () => {
  const live = await listen(await api.newUser());
  await moveTo(live, 36);
  await api.step({ at: '2027-01-11T10:00:00Z' });
  await eventually(() => live.board.market.at.startsWith('2027-01-11T10'));
  assert.equal(live.board.quotes.find(({ symbol }) => symbol === 'PTT').prevClose, 36_00);
});

test('every device of a user, on any process, hears of their changes, and nobody else', async () => {
  const other = await spawnBackend({ ...api.env, PORT: '0', ROLE: 'api' });
  try {
    const [ann, bob] = [await api.newUser(), await api.newUser()];
    const [phone, tablet, bobs] = [
      await listen(ann),
      await listen(ann, other.url),
      await listen(bob),
    ];
    await order(ann);
    await Promise.all([phone.told('Orders'), tablet.told('Orders')]);
    bodyOf(await bob.patch('/profile', { locale: 'th' }));
    await bobs.told('Profile');
    assert.ok(!bobs.changed.has('Orders'));

    bodyOf(await ann.post('/auth/signout'));
    assert.equal(await tablet.closed, CLOSE.signInRequired);
  } finally {
    await other.stop();
  }
});

test('an app that connects is told if its first answers may be out of date', (t) => {
  let now = 0;
  t.mock.method(performance, 'now', () => now);
  const listeners = createListeners(api.ctx, () => true);
  function isTold(user, sinceMs) {
    const said = [];
    const socket = Object.assign(new EventEmitter(), {
      send: (text) => said.push(JSON.parse(text)),
    });
    listeners.add(socket, user, { sinceMs });
    socket.emit('close');
    return Boolean(said[0].missed);
  }
  now = 100_000;
  listeners.tell(['Orders'], { ids: ['ann'] });
  now = 110_000;
  assert.deepEqual([isTold('ann', 1000), isTold('ann', 9000)], [false, true]);
  assert.deepEqual(
    [isTold('bob', 9000), isTold('bob', 60_000), isTold('bob')],
    [false, true, true],
  );
  listeners.close();
});

test('a bad token is told nothing', async () => {
  for (const token of ['', 'junk', { $ne: null }]) {
    const live = connectLive(api.url, token);
    assert.deepEqual([await live.closed, live.board], [CLOSE.signInRequired, null]);
  }
});

test('a new password and a deletion close the socket, and another device’s sign-out does not', async () => {
  const [ann, bob] = [await api.newUser(), await api.newUser()];
  const [anns, bobs] = [await listen(ann), await listen(bob)];
  const { username, password } = ann;
  const { token } = bodyOf(await api.anonymous.post('/auth/signin', { username, password }));
  bodyOf(await api.client(token).post('/auth/signout'));
  await moveTo(anns, 34);

  await ann.post('/auth/password', { currentPassword: password, newPassword: 'another one' });
  await bob.delete('/account');
  for (const { closed } of [anns, bobs]) assert.equal(await closed, CLOSE.signInRequired);
});

test('an account has a bounded number of sockets, and a message a bounded size', async () => {
  const ann = await api.newUser();
  await Promise.all(Array.from({ length: LIVE_LIMITS.socketsPerAccount }, () => listen(ann)));
  assert.equal(await connectLive(api.url, ann.token).closed, CLOSE.tooManySockets);
  assert.equal(await connectLive(api.url, 'x'.repeat(5000)).closed, 1009);
});

test('a reader that falls behind is dropped, and the others are not', () => {
  const socketThat = (reads) =>
    Object.assign(new EventEmitter(), {
      bufferedAmount: 0,
      received: 0,
      send({ length }) {
        if (reads) this.received += 1;
        else this.bufferedAmount += length;
      },
      terminate() {
        this.emit('close');
      },
    });
  const [stuck, quick] = [socketThat(false), socketThat(true)];
  const listeners = createListeners(api.ctx, () => true);
  [stuck, quick].forEach((socket, user) => listeners.add(socket, user, {}));
  stuck.bufferedAmount = LIVE_LIMITS.unreadBytes - 100;
  for (let tick = 0; tick < 50; tick += 1) listeners.sendBoard();
  assert.ok(stuck.bufferedAmount < LIVE_LIMITS.unreadBytes + 100);
  assert.equal(quick.received, 52);
  quick.terminate();
  listeners.close();
});
