import { liveTicks } from '../../rules/market/sample.js';
import { TICK } from '../../rules/market/simulation.js';
import { bodyOf, eventually } from '../../backend/tests/support/index.js';
import { makeMaster } from '../../backend/tests/support/makeMaster.js';
import { HOUR, MINUTE } from '../../rules/calendar.js';
import { toBaht } from '../../rules/money.js';

export const SCENE_ENV = { DEMO_MASTERS: 'on' };

const SEED = 'scene-3';
const post = async (user, path, body) => bodyOf(await user.post(path, body));
const order = (user, symbol, qty, terms) =>
  post(user, '/orders', { symbol, qty, side: 'buy', type: 'market', ...terms });

/** Feeds the scripted market what the live model would have quoted, at intervals. */
async function replayMarket(api, hours, minutesApart) {
  const opening = +api.ctx.market.now();
  let elapsed = 0;
  for (const market of liveTicks((hours * HOUR) / TICK, { seed: SEED })) {
    elapsed += TICK;
    // Just short of each mark, so that no quote falls on the day's roll.
    if ((elapsed + MINUTE) % (minutesApart * MINUTE) !== 0) continue;
    const quotes = market.quotes.map(({ symbol, last, volume, bidVol, offerVol }) => ({
      last: toBaht(last),
      ...{ symbol, volume, bidVol, offerVol },
    }));
    await api.step({ at: new Date(opening + elapsed), quotes });
  }
}

/**
 * Some hours in the life of an admin who trades and follows three Masters, made through the API,
 * so that every screen has something on it. Gives the user and each screen's address.
 */
export async function playScene(api, { hours = 8, minutesApart = 60 } = {}) {
  const user = await api.newUser({ displayName: 'Demo Trader', role: 'admin' });
  const master = await api.newUser({ displayName: 'Demo Master' });
  await makeMaster(api, master, { profits: [900, 400, -200, 700] });
  const bots = await eventually(async () => {
    const simulated = bodyOf(await user.get('/masters')).items.filter((entry) => entry.simulated);
    return simulated.length > 1 && simulated;
  });

  const follow = (masterId, mode) =>
    post(user, '/follows', { masterId, mode, allocationPct: 10, perTradeCapThb: 50_000 });
  const copying = await follow(bots[0].id, 'auto');
  await follow(bots[1].id, 'alert');
  await follow(master.id, 'alert');
  const contest = await post(api.admin, '/admin/tournaments', {
    name: 'January Open',
    metric: 'nav',
    period: 'monthly',
  });
  for (const entrant of [user, master, api.admin])
    await post(entrant, `/tournaments/${contest.id}/join`);
  await order(user, 'PTT', 5000);
  await order(user, 'AOT', 2000);
  await order(user, 'KBANK', 1000);
  await order(master, 'CPALL', 2000);
  await order(api.admin, 'SCB', 1000);
  await replayMarket(api, hours, minutesApart);

  const { last, volume } = bodyOf(await user.get('/quotes/PTT'));
  const dip = { type: 'conditional', condPriceOp: 'lte', condPrice: Math.floor(last * 0.98) };
  const busy = { condVolumeMin: Math.ceil(volume / 5e6 + 1) * 5e6, condJoin: 'and' };
  const waiting = await order(user, 'PTT', 1000, { ...dip, ...busy });
  const rule = { kind: 'rule', ruleJson: { type: 'priceCross', period: 20 } };
  const strategy = bodyOf(
    await user.put('/strategies', {
      name: 'Bank trend',
      symbols: 'KBANK SCB',
      maxPositionThb: 100_000,
      ...rule,
    }),
  );
  await order(master, 'BDMS', 1000);
  await api.step();

  const paths = {
    Home: '/',
    Market: '/market',
    News: '/news',
    RealBroker: '/real-broker',
    TickerDetail: '/ticker/PTT',
    Chart: '/chart/PTT',
    OrderTicket: `/ticket/PTT?${new URLSearchParams({ side: 'buy', qty: 1000, ...dip, ...busy })}`,
    PriceAlerts: '/price-alerts',
    NewPriceAlert: '/price-alerts/PTT',
    Orders: '/orders',
    OrderDetail: `/orders/${waiting.id}`,
    Masters: '/masters',
    CompareMasters: `/compare?ids=${bots[0].id},${bots[1].id},${master.id}`,
    MasterProfile: `/masters/${bots[0].id}`,
    Alerts: '/alerts',
    Follows: '/follows',
    FollowDetail: `/follows/${copying.id}`,
    Followers: '/followers',
    Tournaments: '/tournaments',
    TournamentDetail: `/tournaments/${contest.id}`,
    Performance: '/performance',
    Points: '/points',
    Strategies: '/strategies',
    StrategyEditor: `/strategy/${strategy.id}`,
    Profile: '/profile',
    Practice: '/practice',
    PracticeRoom: '/practice/stop-loss',
    Admin: '/admin',
    AdminTournaments: '/admin/tournaments',
    AdminTournament: '/admin/tournament',
    AdminPointRules: '/admin/points',
    AdminUsers: '/admin/users',
    AdminReports: '/admin/reports',
    AdminMasters: '/admin/masters',
    AdminLog: '/admin/log',
  };
  return { user, paths };
}
