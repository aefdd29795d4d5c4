import { isWorthTelling } from '../../rules/market/notices.js';
import { tellNews, warnStops } from '../services/market/newsNotices.js';

const taskOf = (kind, payload) => ({ kind, queue: 'news', payload });

export default {
  name: 'news',
  tasks: { tellNews, warnStops },
  tasksOfTick: ({ news, isOpening, at }) => [
    ...news.filter(isWorthTelling).map((item) => taskOf('tellNews', { item })),
    ...(isOpening ? [taskOf('warnStops', { openedAt: at })] : []),
  ],
};
