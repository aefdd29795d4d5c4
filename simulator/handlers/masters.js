import { navOf } from '../../rules/desk/portfolio.js';
import { createBoard } from '../../rules/masters/board.js';
import { isMaster, masterNotFound } from '../../rules/masters/eligibility.js';
import { TRADES_REPLAYED, previewOf } from '../../rules/masters/preview.js';
import { candidateOf } from '../../rules/masters/ranking.js';
import { YEAR_DAYS, closeDateBefore } from '../../rules/masters/periods.js';
import { closedRecord, navSeries } from '../../rules/masters/record.js';
import { HISTORY_DAYS, previewTermsOf } from '../../rules/requests/masters.js';
import {
  TRADES_SHOWN,
  masterDetailView,
  navPointView,
  ownStandingView,
} from '../../rules/views/masters.js';
import { closesOf, dailyCloses, followerCount, navHistory } from '../navs.js';
import { findOne, where } from '../world.js';

export function requireMaster({ portfolios, market }, id) {
  const portfolio = portfolios.get(id);
  if (!portfolio || !isMaster(portfolio, market.now())) throw masterNotFound();
  return portfolio;
}

const latestTrades = ({ trades }, { _id, epoch }, limit) =>
  trades
    .filter((trade) => trade.portfolioId === _id && trade.epoch === epoch)
    .slice(-limit)
    .reverse();

function boardOf(world) {
  const { market, closedRecords } = world;
  const closes = dailyCloses(world);
  const today = closeDateBefore(market.now(), 0);

  function candidateFor(portfolio) {
    const { _id: id, epoch, resetAt } = portfolio;
    const key = [id, epoch, +resetAt, today].join();
    if (!closedRecords.has(key)) {
      const series = navSeries(portfolio, closesOf(world, portfolio));
      closedRecords.set(key, closedRecord(series, closes, market.now()));
    }
    return candidateOf({
      portfolio,
      profile: world.profiles.get(id),
      style: findOne(world.bots, { id })?.style,
      followers: followerCount(world, id),
      copyTotals: world.copyTotals.get(id),
      closed: closedRecords.get(key),
    });
  }

  const optedIn = [...world.portfolios.values()].filter((portfolio) => portfolio.optedIn);
  return createBoard({ candidates: optedIn.map(candidateFor), closes, market });
}

export default {
  'get /masters': (world, { query, locale }) => boardOf(world).page(query, locale),

  'get /masters/me': (world, { user, query, locale }) =>
    ownStandingView(boardOf(world).placeOf(user.id, query), {
      portfolio: world.portfolios.get(user.id),
      now: world.market.now(),
      locale,
    }),

  'get /masters/:id'(world, { params: { id }, locale, translate }) {
    const portfolio = requireMaster(world, id);
    return masterDetailView(boardOf(world).placeOf(id), {
      series: navHistory(world, portfolio, YEAR_DAYS),
      closes: dailyCloses(world),
      trades: latestTrades(world, portfolio, TRADES_SHOWN),
      market: world.market,
      locale,
      t: translate,
    });
  },

  'get /masters/:id/preview'(world, { user, params, query }) {
    const master = requireMaster(world, params.id);
    const { now, prices, calendar } = world.market;
    return previewOf({
      past: {
        master,
        trades: latestTrades(world, master, TRADES_REPLAYED),
        dividends: where(world.cashRecords, { portfolioId: master._id, kind: 'dividend' }),
        closes: dailyCloses(world),
      },
      market: { now: now(), prices: prices(), hours: calendar.hours },
      viewerNav: navOf(world.portfolios.get(user.id), prices()),
      terms: previewTermsOf(query),
    });
  },

  'get /portfolio/history'(world, { user, query }) {
    const series = navHistory(world, world.portfolios.get(user.id), HISTORY_DAYS[query.range]);
    return { items: series.map(navPointView) };
  },
};
