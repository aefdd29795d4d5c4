import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '../../../rules/calendar.js';
import { audit } from '../../services/audit/audit.js';
import { bodyOf, startTestBackend } from '../support/index.js';
import { tournamentSteps } from '../support/tournaments.js';

const api = await startTestBackend();
after(() => api.stop());
const { board, create, join, later, newUsers, prizesOf, read, setPrice, trade, winThreeOfFour } =
  tournamentSteps(api);

test('check 9: 3 wins out of 4 closing trades score 75% in a weekly tournament on win rate', async () => {
  const ann = await api.newUser();
  const cup = await create({ metric: 'winRate' });
  await join(cup, ann);
  await winThreeOfFour(ann);

  const { leaderboard, me, joined, entrants } = await read(cup.id, ann);
  assert.deepEqual(await board(cup), [[ann.id, 1, 75]]);
  assert.equal(leaderboard.items[0].displayName, ann.displayName);
  assert.deepEqual([joined, entrants, me.rank, me.score], [true, 1, 1, 75]);
});

test('a late joiner is ranked at once on every fill inside the window, and on none before it', async () => {
  const ann = await api.newUser();
  await trade(ann, 'buy', 30, { symbol: 'AOT' });
  const month = { period: 'custom', endAt: later(30 * DAY + 2000) };
  const trades = await create({ metric: 'tradesPerMonth', ...month });
  const stocks = await create({ metric: 'stocksPerMonth' });
  await trade(ann, 'buy', 30);
  await trade(ann, 'sell', 30);
  await join(trades, ann);
  assert.deepEqual(await board(trades), [[ann.id, 1, 2]]);

  await join(stocks, ann);
  await trade(ann, 'buy', 30, { symbol: 'CPALL' });
  assert.deepEqual(await board(trades), [[ann.id, 1, 3]]);
  // Two stocks in 7/30 of a month.
  assert.deepEqual(await board(stocks), [[ann.id, 1, 8.57]]);
});

test('the NAV score is growth since joining, whatever the entrant had before', async () => {
  const rich = await api.newUser({ startCash: 2_000_000 });
  const late = await api.newUser({ startCash: 100_050 });
  const cup = await create();
  await join(cup, rich);
  await setPrice(20);
  await trade([rich, late], 'buy', 20, { qty: 1000 });
  await setPrice(45);
  await join(cup, late);
  await trade(late, 'sell', 50);

  // 125,000 became 129,950; 2,000,000 became 2,029,950.
  assert.deepEqual(await board(cup), [
    [late.id, 1, 1_039_600],
    [rich.id, 2, 1_014_975],
  ]);
});

test('an upcoming tournament can be joined, and counts only from its start', async () => {
  const ann = await api.newUser();
  const cup = await create({ startAt: later(HOUR) });
  await join(cup, ann);
  await setPrice(20);
  await trade(ann, 'buy', 20, { qty: 1000 });
  await setPrice(20.05);
  assert.equal((await read(cup.id)).status, 'upcoming');

  await api.step({ at: cup.startAt, quotes: [{ symbol: 'PTT', last: 21.05 }] });
  assert.equal((await read(cup.id)).status, 'active');
  assert.deepEqual(await board(cup), [[ann.id, null, 1_001_000]]);
});

test('a reset at NAV 800,000 leaves the score at 800,000', async () => {
  const ann = await api.newUser();
  const cup = await create();
  await join(cup, ann);
  await setPrice(318.47);
  await trade(ann, 'buy', 318.47, { qty: 1000 });
  await setPrice(118.97);
  assert.equal(bodyOf(await ann.get('/portfolio')).nav, 800_000);

  assert.equal(bodyOf(await ann.post('/portfolio/reset')).nav, 1_000_000);
  await api.step();
  assert.deepEqual(await board(cup), [[ann.id, 1, 800_000]]);

  // A gain of 1% after the reset is 1% of the score.
  await trade(ann, 'buy', 50);
  await setPrice(150.5);
  assert.deepEqual(await board(cup), [[ann.id, 1, 808_000]]);
});

test('an idle entrant has no rank and no prize, even against a loser', async () => {
  const [idle, loser] = await newUsers(2);
  const cup = await create({ period: 'daily' });
  await join(cup, idle, loser);
  await setPrice(30);
  await trade(loser, 'buy', 30, { qty: 1000 });
  await setPrice(20.05);
  await api.step({ at: cup.endAt });

  assert.deepEqual(await board(cup), [
    [loser.id, 1, 990_000],
    [idle.id, null, 1_000_000],
  ]);
  assert.deepEqual([await prizesOf(loser), await prizesOf(idle)], [[100], []]);
});

test('ties go to the earlier joiner, and the leaderboard pages with your own place on each', async () => {
  const users = (await newUsers(5)).reverse();
  const cup = await create({ metric: 'tradesPerMonth' });
  await join(cup, ...users);
  await trade(users.slice(1), 'buy', 20);

  const path = `/tournaments/${cup.id}`;
  const first = bodyOf(await users[4].get(`${path}?limit=3`));
  const rest = bodyOf(await users[4].get(`${path}/leaderboard?cursor=${first.leaderboard.next}`));
  assert.equal(first.me.rank, 4);
  assert.equal(rest.next, null);
  assert.deepEqual(
    [...first.leaderboard.items, ...rest.items].map(({ profileId, rank }) => [profileId, rank]),
    [...[1, 2, 3, 4].map((rank) => [users[rank].id, rank]), [users[0].id, null]],
  );
});

test('joining is refused a second time, from the end on, and for an unknown tournament', async () => {
  const [ann, bob] = await newUsers(2);
  const { id, endAt } = await create({ period: 'custom', endAt: later(HOUR) });
  const attempt = async (user, target = id) => {
    const { status, body } = await user.post(`/tournaments/${target}/join`);
    return [status, body.code];
  };
  const both = await Promise.all([attempt(ann), attempt(ann)]);
  assert.deepEqual(both.sort(), [
    [201, undefined],
    [409, 'tournamentJoined'],
  ]);
  await api.step({ at: endAt, publish: false });
  assert.deepEqual(await attempt(bob), [409, 'tournamentEnded']);
  assert.deepEqual(await attempt(bob, 'nothing'), [404, 'tournamentNotFound']);
  assert.equal((await read(id)).entrants, 1);
});

test('the list filters by status and pages, with the soonest end first', async () => {
  const listed = [];
  let next = '';
  do {
    const page = bodyOf(await api.admin.get(`/tournaments?status=active&limit=2&cursor=${next}`));
    listed.push(...page.items);
    ({ next } = page);
  } while (next);
  const all = bodyOf(await api.admin.get('/tournaments')).items;
  const ends = all.filter(({ status }) => status === 'active').map(({ endAt }) => endAt);
  assert.ok(ends.length > 2 && ends.length < all.length);
  assert.deepEqual(
    listed.map(({ endAt }) => endAt),
    ends.sort(),
  );
  assert.deepEqual(await audit(), []);
});

test('an entrant with nothing that the metric counts has no rank and no prize', async () => {
  const [buyer, early] = await newUsers(2);
  const hour = { period: 'custom', endAt: later(HOUR) };
  const [winRate, nav] = [await create({ metric: 'winRate', ...hour }), await create(hour)];
  await join(winRate, buyer);
  await trade([buyer, early], 'buy', 30);
  await join(nav, early);
  await api.step({ at: later(HOUR) });

  assert.deepEqual(await board(winRate), [[buyer.id, null, 0]]);
  assert.deepEqual(await board(nav), [[early.id, null, 1_000_000]]);
  assert.deepEqual([await prizesOf(buyer), await prizesOf(early)], [[], []]);
});

test('new point rules leave a running tournament its prizes, and reach an upcoming one', async () => {
  const ann = await api.newUser();
  const running = await create({ period: 'custom', endAt: later(HOUR) });
  const upcoming = await create({ startAt: later(DAY) });
  await join(running, ann);
  await trade(ann, 'buy', 30);
  const rules = bodyOf(await api.admin.get('/admin/point-rules'));
  bodyOf(await api.admin.put('/admin/point-rules', { ...rules, ranks: [3, 2, 1] }));
  assert.deepEqual((await read(running.id)).prizes, [100, 50, 25]);
  assert.deepEqual((await read(upcoming.id)).prizes, [3, 2, 1]);

  await api.step({ at: later(HOUR) });
  assert.deepEqual(await prizesOf(ann), [100]);
});
