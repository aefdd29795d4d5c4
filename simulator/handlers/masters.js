import { closesOfCandles, DAILY_CANDLES } from '../../backend/services/masters/dailyCloses.js';
import { masterNotFound } from '../../backend/services/masters/membership.js';
import { ownStandingOf, previewOf, TRADES_SHOWN } from '../../backend/services/masters/profiles.js';
import { isMaster } from '../../rules/masters/eligibility.js';
import { HISTORY_DAYS } from '../../rules/requests/masters.js';
import { masterDetailView, navPointView } from '../../rules/views/masters.js';
import { navHistory } from '../navs.js';
import { findOne, where } from '../world.js';

export function requireMaster({ portfolios, market }, id) {
  const portfolio = portfolios.get(id);
  if (!portfolio || !isMaster(portfolio, market.now())) throw masterNotFound();
  return portfolio;
}

const latestTrades = (world, { _id, epoch }) =>
  where(world.trades, { portfolioId: _id, epoch }).reverse();

const dailyCloses = ({ market }) => closesOfCandles(market.readCandles(DAILY_CANDLES));

export default {
  'get /masters/me': (world, { user, query }) =>
    ownStandingOf(world, world.portfolios.get(user.id), query.sort),

  async 'get /masters/:id'(world, { params: { id } }) {
    const { market } = world;
    const portfolio = requireMaster(world, id);
    const { standing, rank } = await world.ranking.placeOf(id);
    const series = navHistory(world, portfolio, HISTORY_DAYS['1Y']);
    const indexNow = { date: series.at(-1).date, level: market.state.index.last };
    return masterDetailView(standing, rank, {
      series,
      indexCloses: [...dailyCloses(world), indexNow],
      trades: latestTrades(world, portfolio).slice(0, TRADES_SHOWN),
      style: findOne(world.bots, { id })?.style ?? null,
      market,
    });
  },

  'get /masters/:id/preview'(world, { user, params, query }) {
    const master = requireMaster(world, params.id);
    return previewOf(world.market, {
      master,
      viewer: world.portfolios.get(user.id),
      trades: latestTrades(world, master),
      closes: dailyCloses(world),
      settings: { allocationPct: query.allocationPct, perTradeCap: query.perTradeCapThb },
    });
  },

  'get /portfolio/history'(world, { user, query }) {
    const series = navHistory(world, world.portfolios.get(user.id), HISTORY_DAYS[query.range]);
    return { items: series.map(navPointView) };
  },
};
