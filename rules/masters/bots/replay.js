// A bot's past, traded on the real desk. Of a past day only two quotes are known for sure, so those
// are the two that are published: a bot decides on the close and the news of the day before, and
// its orders meet the open and then the close.

import { DAY, HOUR } from '../../calendar.js';
import { DEFAULT_POINT_RULES } from '../../pointRules.js';
import { navOf, openPortfolio } from '../../desk/portfolio.js';
import { dividendsByDay } from '../closes.js';
import { YEAR_DAYS } from '../periods.js';
import { createReplayDesk, payReplayDividends } from '../replayDesk.js';
import { takeTurn } from './decide.js';
import { turnsADay } from './schedule.js';
import { LOOKBACK_DAYS, sightOf } from './sight.js';
import { NEWS_STYLES, STYLES } from './styles.js';

const SECOND = 1000;
const DAY_LENGTH = { always: DAY, set: 6.5 * HOUR };
const NO_POINTS = { ...DEFAULT_POINT_RULES, trade: 0, streak: 0 };

/** Every day of `closes` but the first, with what could be seen as it began. Bots share these. */
export function replayDays({ closes, news, calendar }) {
  const dividends = dividendsByDay(closes, news);
  let published = 0;
  return closes.slice(1).map((close, before) => {
    const { at, prices } = closes[before];
    while (news[published]?.at < at) published += 1;
    return {
      ...close,
      openAt: new Date(close.at - DAY_LENGTH[calendar.hours]),
      dividends: dividends[before + 1],
      hasNews: published > 0,
      sight: sightOf({
        closes: closes.slice(Math.max(0, before + 1 - LOOKBACK_DAYS), before + 1),
        news: news.slice(0, published),
        prices,
      }),
    };
  });
}

/** The days of a new bot's record. One that lives on news has none from before there was any. */
export const recordDaysOf = (style, days, now, length = YEAR_DAYS) =>
  days.filter(
    ({ at, hasNews }) => at > now - (length + 1) * DAY && (hasNews || !NEWS_STYLES.includes(style)),
  );

/** Gives `{portfolio, journal, snapshots}` of a bot that has opted in. With no days, it begins `now`. */
export function replayBot(bot, { days, now, calendar, newId }) {
  const startAt = days[0]?.openAt ?? now;
  const portfolio = {
    ...openPortfolio(bot.id, startAt),
    optedIn: true,
    optedInAt: startAt,
    announcedEpoch: 0,
  };
  // The past's ticks are numbered below zero, before any that the engine publishes.
  const tickSeq = -days.length - 1;
  const desk = createReplayDesk({ portfolio, calendar, newId, tickSeq, pointRules: NO_POINTS });

  function publish(orders, at, prices, volumes) {
    desk.now = new Date(at);
    const quoteOf = (symbol) => ({ last: prices[symbol], volume: volumes?.[symbol] ?? 0 });
    desk.fillAll(orders, quoteOf);
  }

  const snapshots = days.map(({ at, date, openAt, opens, prices, volumes, dividends, sight }) => {
    desk.prices = sight.prices;
    const turnAt = (turn) => {
      desk.now = new Date(+openAt + turn * SECOND);
      return takeTurn(desk, bot, sight);
    };
    let placed = turnAt(0);
    payReplayDividends(desk, dividends);
    publish(desk.unfilledOf(bot.id), +desk.now + SECOND, opens);
    // On the same sight, a bot with slots has more to do only when a sale has emptied one.
    for (let turn = 1; turn < turnsADay(bot.style); turn += 1) {
      if (!STYLES[bot.style].pieces && !placed.some(({ side }) => side === 'sell')) break;
      placed = turnAt(turn);
      publish(placed, +desk.now + SECOND, opens);
    }
    publish(desk.unfilledOf(bot.id), at - SECOND, prices, volumes);
    desk.now = at;
    for (const order of desk.unfilledOf(bot.id)) if (order.expiresAt) desk.expire(order);
    return { date, nav: navOf(portfolio, prices) };
  });
  // Nobody reads a bot's notices.
  return { portfolio, journal: { ...desk.journal, notices: [] }, snapshots };
}
