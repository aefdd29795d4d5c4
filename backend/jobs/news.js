import { dividendsOfTomorrow, isWorthTelling } from '../../rules/market/notices.js';
import { tellNews, warnStops } from '../services/market/newsNotices.js';

const taskOf = (kind, payload) => ({ kind, queue: 'news', payload });

export default {
  name: 'news',
  tasks: { tellNews, warnStops },
  tasksOfTick({ config, market }, state) {
    // A scripted market pays only what its steps give, so its calendar warns of nothing.
    const coming = config.marketMode === 'live' ? dividendsOfTomorrow(state, market.calendar) : [];
    return [
      ...state.news.filter(isWorthTelling).map((item) => taskOf('tellNews', { item })),
      ...coming.map((dividend) => taskOf('warnStops', { dividend })),
    ];
  },
};
