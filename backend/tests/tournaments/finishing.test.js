import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY, HOUR } from '../../../rules/calendar.js';
import { PointEntry } from '../../models/PointEntry.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Tournament } from '../../models/Tournament.js';
import { checkPrizes } from '../../services/audit/prizeChecks.js';
import { keepWeeklyTournament } from '../../services/tournaments/weekly.js';
import { bodyOf, startTestBackend } from '../support/index.js';
import { tournamentSteps } from '../support/tournaments.js';

const api = await startTestBackend();
after(() => api.stop());
const { board, create, join, later, newUsers, prizesOf, read, setPrice, trade } =
  tournamentSteps(api);

/** A NAV tournament of one hour whose four entrants stand in the order they are returned. */
async function standingFour() {
  const users = await newUsers(4);
  const cup = await create({ period: 'custom', endAt: later(HOUR) });
  await join(cup, ...users.toReversed());
  await setPrice(20);
  for (const [index, user] of users.entries())
    await trade(user, 'buy', 20, { qty: 400 - 100 * index });
  await setPrice(22);
  return { users, cup };
}

const prizesOfAll = (users) => Promise.all(users.map(prizesOf));

test('a tournament ends at the last prices before its end, pays once and stays frozen', async () => {
  const { users, cup } = await standingFour();
  const standings = await board(cup);
  bodyOf(await users[3].post('/orders', { symbol: 'PTT', side: 'buy', qty: 100, type: 'market' }));
  await api.step({ at: cup.endAt, quotes: [{ symbol: 'PTT', last: 15 }] });
  await trade(users[0], 'sell', 14);
  await api.restart();
  await api.step({ at: later(DAY) });

  assert.equal((await read(cup.id)).status, 'finished');
  assert.deepEqual(await board(cup), standings);
  assert.deepEqual(await prizesOfAll(users), [[100], [50], [25], []]);
  assert.deepEqual((await Portfolio.findById(users[0].id).lean()).tallies, []);
  const { notices } = bodyOf(await users[1].get('/alerts'));
  assert.ok(
    notices.some(({ message }) => message === 'You finished #2 in Test Cup and won 50 points'),
  );
});

test('a failure between two prizes pays the rest after a restart, and none twice', async () => {
  const { users, cup } = await standingFour();
  const standings = await board(cup);
  api.ctx.ledger.onWrite(({ journal }) => {
    if (journal.pointEntries.some(({ rank }) => rank === 2)) throw new Error('A planted failure');
  });
  await api.step({ at: cup.endAt });
  assert.match(JSON.stringify(bodyOf(await api.anonymous.get('/health')).setAside), /Tournaments/);
  assert.equal(await PointEntry.countDocuments({ tournamentId: cup.id }), 1);

  await api.restart();
  await setPrice(15);
  assert.deepEqual(await board(cup), standings);
  assert.deepEqual(await prizesOfAll(users), [[100], [50], [25], []]);
  assert.deepEqual(await checkPrizes(), []);
});

test('a tournament that starts and ends within one gap in the ticks is finished', async () => {
  const ann = await api.newUser();
  const cup = await create({ period: 'daily', startAt: later(HOUR) });
  await join(cup, ann);
  await api.step({ at: later(3 * DAY) });
  assert.equal((await read(cup.id)).status, 'finished');
  assert.deepEqual(await board(cup), [[ann.id, null, 1_000_000]]);
});

test('suspended and deleted entrants lose their rank, and the prizes go to those behind', async () => {
  const { users, cup } = await standingFour();
  const [suspended, deleted, third, fourth] = users;
  const ranks = async () => (await board(cup)).map(([profileId, rank]) => [profileId, rank]);
  bodyOf(await api.admin.post(`/admin/users/${suspended.id}/suspension`));
  bodyOf(await deleted.delete('/account'));
  const expected = [
    [third.id, 1],
    [fourth.id, 2],
    [null, null],
    [suspended.id, null],
  ];
  assert.deepEqual(await ranks(), expected);

  await api.step({ at: cup.endAt });
  assert.deepEqual(await ranks(), expected);
  assert.deepEqual(await prizesOfAll([suspended, third, fourth]), [[], [100], [50]]);
});

test('deleting an account anonymises its entry, and a finished tournament keeps its ranks', async () => {
  const { users, cup } = await standingFour();
  await api.step({ at: cup.endAt });
  const [[, , score], ...others] = await board(cup);
  bodyOf(await users[0].delete('/account'));

  assert.deepEqual(await board(cup), [[null, 1, score], ...others]);
  assert.equal((await read(cup.id)).leaderboard.items[0].displayName, 'Deleted account');
  assert.deepEqual(await checkPrizes(), []);
});

test('the audit notices a prize that was paid twice, and one that was never paid', async () => {
  const { _id, ...payment } = await PointEntry.findOne({ rank: 3 }).lean();
  const twice = await PointEntry.create({ ...payment, seq: -1 });
  assert.match((await checkPrizes()).join(), /paid 25 points .* not owed$/);
  await PointEntry.deleteMany({ _id: [_id, twice._id] });
  assert.match((await checkPrizes()).join(), /never paid 25 points/);
});

test('there is one weekly tournament a week, only while simulated Masters are on', async () => {
  const engine = (demoMasters) => ({
    config: { demoMasters },
    engine: { transaction: api.ctx.bus.transaction },
  });
  const now = api.ctx.market.now();
  const weeks = () => Tournament.countDocuments({ weekOf: { $exists: true } });
  await keepWeeklyTournament(engine(false), now);
  assert.equal(await weeks(), 0);

  await keepWeeklyTournament(engine(true), now);
  const nextDue = await keepWeeklyTournament(engine(true), now);
  assert.equal(await weeks(), 1);
  const thai = await api.admin.get('/tournaments?status=active', undefined, {
    'accept-language': 'th',
  });
  assert.equal(thai.body.items[0].name, 'TamTrade ชิงแชมป์ประจำสัปดาห์');
  await keepWeeklyTournament(engine(true), new Date(nextDue));
  assert.equal(await weeks(), 2);
});
