import { navOf } from '../../rules/desk/portfolio.js';
import { where } from '../world.js';

/**
 * Where a trader stands now, as a copy that later ticks leave alone. Lessons read nothing else of
 * the world. Money is satang, and `fills` leaves out the holdings that the room began with.
 */
export function situationOf(world, { id, fills }) {
  const portfolio = world.portfolios.get(id);
  const prices = world.market.prices();
  const held = Object.fromEntries(portfolio.positions.map(({ symbol, qty }) => [symbol, qty]));
  const styleOf = (masterId) => world.bots.find((bot) => bot.id === masterId).style;
  return {
    prices,
    companies: world.market.state.companies,
    botIds: Object.fromEntries(world.bots.map((bot) => [bot.style, bot.id])),
    nav: navOf(portfolio, prices),
    cash: portfolio.cash,
    dividends: portfolio.stats.dividends,
    held,
    fills: [...fills],
    waiting: where(world.unfilled, { portfolioId: id }).map((order) => ({ ...order })),
    copied: where(world.follows, { followerId: id, active: true, mode: 'auto' }).map((follow) =>
      styleOf(follow.masterId),
    ),
  };
}
