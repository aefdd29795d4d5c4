// Random protections, pauses, resets, resting sells and rolls. What must hold is judged from the
// API alone, so that the same scenarios run on the backend and, many more of them, on the simulator.

import assert from 'node:assert/strict';
import fc from 'fast-check';
import { sumOf } from '../../../rules/lists.js';
import { bodyOf } from '../support/index.js';
import { anySettings, anyTrade, seeded, SYMBOLS, trade } from './arbitraries.js';

const OWN_SHARES = 500;

const EVENTS = {
  pause: ({ user, path }) => user.patch(path, { paused: true }),
  stop: ({ user, path }) => user.patch(path, { active: false }),
  resume: ({ user, path }) => user.patch(path, { active: true, paused: false }),
  unfollow: ({ user, path }) => user.delete(`${path}?shares=sell`),
  followAgain: ({ user, master, settings }) =>
    user.post('/follows', { masterId: master.id, mirror: true, ...settings }),
  addFunds: ({ user, path }) => user.post(`${path}/funds`, { amountThb: 40_000 }),
  takeOut: ({ user, path, follow }) =>
    user.post(`${path}/funds`, { amountThb: -Math.ceil(0.9 * follow.value) }),
  masterResets: ({ master }) => master.post('/portfolio/reset'),
  reset: ({ user }) => user.post('/portfolio/reset'),
  async copyNow({ user }) {
    const [alert] = bodyOf(await user.get('/alerts')).items;
    // Copying a skipped sell may be asking for own shares to be sold.
    if (!alert || (alert.side === 'sell' && alert.noteCode)) return undefined;
    return user.post(`/alerts/${alert.id}/copy`, alert.side === 'buy' ? { qty: 400 } : {});
  },
  // At a price that never comes, so it only stands in the way.
  async restingSell({ user }) {
    for (const { symbol, availableQty } of bodyOf(await user.get('/portfolio')).positions) {
      await user.post('/orders', {
        symbol,
        side: 'sell',
        qty: availableQty,
        type: 'limit',
        limitPrice: 46,
      });
    }
  },
};
const FREQUENT = ['restingSell', 'restingSell', 'resume', 'resume', 'copyNow', 'followAgain'];

const anyStep = fc.record({
  which: fc.nat(1),
  trades: fc.array(anyTrade, { maxLength: 2 }),
  event: fc.option(fc.constantFrom(...FREQUENT, ...Object.keys(EVENTS)), { freq: 4 }),
  last: fc.integer({ min: 37, max: 42 }),
  rolls: fc.nat(5).map((roll) => roll === 5),
});
const anyScenario = fc.noBias(
  fc.record({
    terms: fc.tuple(anySettings, anySettings),
    steps: fc.array(anyStep, { minLength: 16, maxLength: 16 }),
  }),
);

function tick(venue, { last, rolls }) {
  const quotes = SYMBOLS.map((symbol) => ({ symbol, last, prevClose: 40 }));
  const lastSecond = new Date(venue.market.state.dayEndsAt - 1000);
  return venue.step({ quotes, ...(rolls && { at: lastSecond }) });
}

async function look(user) {
  const paths = [
    '/portfolio',
    '/follows',
    '/follows?status=past',
    '/alerts',
    '/portfolio/performance',
  ];
  const [portfolio, current, past, feed, performance] = (
    await Promise.all(paths.map((path) => user.get(path)))
  ).map(bodyOf);
  const profit = sumOf(current.items, (follow) => follow.profit) + past.profit;
  assert.equal(Math.round(100 * (profit - performance.bySource.copy)) + 0, 0);
  assert.ok(portfolio.availableCash >= 0);
  return { portfolio, follows: [...current.items, ...past.items], alerts: feed.items };
}

const mustSell = ({ endedAt, sellOnLossLimit, lossLimitThb, profit }) =>
  endedAt || (sellOnLossLimit && lossLimitThb && -profit >= lossLimitThb);

/** `before` and `after` are one tick apart. Returns how many promised sales it saw kept. */
function checkTick(before, after, ownShares) {
  const later = (list, { id }) => after[list].find((item) => item.id === id);
  const emptied = before.follows.filter((follow) => mustSell(follow) && follow.holdings.length > 0);
  for (const follow of emptied) assert.deepEqual(later('follows', follow).holdings, []);
  const soldOut = before.alerts.filter(
    ({ soldPct, copy }) => soldPct === 100 && copy?.status === 'open',
  );
  for (const alert of soldOut) assert.equal(later('alerts', alert).copy.status, 'filled');

  for (const { invested, budgetThb } of after.follows)
    assert.ok(invested <= (budgetThb ?? Infinity));
  for (const symbol of SYMBOLS) {
    const { lots = [] } = after.portfolio.positions.find((held) => held.symbol === symbol) ?? {};
    assert.equal(lots.find(({ source }) => source === 'manual')?.qty ?? 0, ownShares);
  }
  return emptied.length + soldOut.length;
}

/** Returns how many promised sales it saw kept. */
async function play(venue, { terms, steps }) {
  const masters = [await venue.newMaster(), await venue.newMaster()];
  const user = await venue.newUser();
  const settingsOf = terms.map((settings) => ({ ...settings, keepOwnShares: undefined }));
  await tick(venue, { last: 40 });
  for (const symbol of SYMBOLS) {
    bodyOf(await user.post('/orders', { symbol, side: 'buy', type: 'market', qty: OWN_SHARES }));
    for (const master of masters) await trade(master, { symbol, side: 'buy', share: 1 });
  }
  await tick(venue, { last: 40 });
  for (const [which, master] of masters.entries()) {
    bodyOf(await EVENTS.followAgain({ user, master, settings: settingsOf[which] }));
  }

  let [seen, ownShares, kept] = [await look(user), OWN_SHARES, 0];
  for (const step of steps) {
    const [master, settings] = [masters[step.which], settingsOf[step.which]];
    const follow = seen.follows.find(({ masterId }) => masterId === master.id);
    const path = `/follows/${follow.id}`;
    for (const wanted of step.trades) await trade(master, wanted);
    const answer = await EVENTS[step.event]?.({ user, master, settings, follow, path });
    assert.ok(!(answer?.status >= 500));
    if (step.event === 'reset') ownShares = 0;

    const before = step.event ? await look(user) : seen;
    await tick(venue, step);
    seen = await look(user);
    kept += checkTick(before, seen, ownShares);
  }
  return kept;
}

/** `venue` is {market, step, newUser, newMaster}. Returns the promised sales seen kept. */
export async function checkPromises(venue, runs) {
  let kept = 0;
  const property = fc.asyncProperty(anyScenario, async (scenario) => {
    kept += await play(venue, scenario);
  });
  await fc.assert(property, seeded({ seed: 12, runs }));
  assert.ok(kept > 0, 'no sale was ever promised');
  return kept;
}
