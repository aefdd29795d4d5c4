import { YEAR_DAYS } from '../../rules/masters/periods.js';
import { indexLevelsFor } from '../../rules/masters/record.js';
import { dividendView } from '../../rules/views/orders.js';
import { performanceView } from '../../rules/views/performance.js';
import { dailyCloses, navHistory } from '../navs.js';
import { newestFirst, where } from '../world.js';
import { namesIn, ownMatching } from './orders.js';

export default {
  'get /portfolio/performance'(world, { user, locale }) {
    const portfolio = world.portfolios.get(user.id);
    const series = navHistory(world, portfolio, YEAR_DAYS);
    const closes = dailyCloses(world);
    return performanceView(portfolio, {
      market: world.market,
      series,
      closes,
      startLevel: portfolio.startLevel ?? indexLevelsFor(series, closes)[0],
      nameOf: namesIn(world, locale),
    });
  },

  'get /dividends'(world, call) {
    const dividends = where(ownMatching(world.cashRecords, call), { kind: 'dividend' });
    return newestFirst(dividends, call.query, dividendView);
  },
};
