import { dayNumber } from '../calendar.js';
import { STREAK_DAYS } from '../pointRules.js';
import { nextSeq } from './portfolio.js';

/** Points earned since Bangkok midnight. */
export const pointsToday = ({ pointsDay }, now) =>
  pointsDay.day === dayNumber(now) ? pointsDay.total : 0;

function tallyOfToday(portfolio, now) {
  const day = dayNumber(now);
  if (day > portfolio.pointsDay.day) portfolio.pointsDay = { day, total: 0, fromTrades: 0 };
  return portfolio.pointsDay;
}

/** `extra` is kept on the entry, such as the tournament that paid it. */
export function awardPoints(desk, profileId, reason, amount, extra) {
  if (amount <= 0) return;
  const portfolio = desk.touch(profileId);
  portfolio.points += amount;
  tallyOfToday(portfolio, desk.now).total += amount;
  desk.journal.pointEntries.push({
    _id: desk.newId(),
    profileId,
    seq: nextSeq(portfolio),
    reason,
    amount,
    at: desk.now,
    ...extra,
  });
}

export const awardCopyPoints = (desk, masterId, copies) =>
  awardPoints(desk, masterId, 'copied_by', copies * desk.pointRules.copied, { copies });

function extendStreak(desk, portfolio) {
  const { calendar, now, pointRules } = desk;
  // By the date on the calendar: an evening's fill belongs to the next trading day, but counts today.
  const day = dayNumber(now);
  if (day <= portfolio.streak.day) return;
  const unbroken = portfolio.streak.day === calendar.previousTradingDay(day);
  portfolio.streak = { day, length: unbroken ? portfolio.streak.length + 1 : 1 };
  if (portfolio.streak.length % STREAK_DAYS === 0) {
    awardPoints(desk, portfolio._id, 'streak', pointRules.streak);
  }
}

export function awardFillPoints(desk, portfolio) {
  const { trade, tradeDailyCap } = desk.pointRules;
  const today = tallyOfToday(portfolio, desk.now);
  const amount = Math.max(0, Math.min(trade, tradeDailyCap - today.fromTrades));
  today.fromTrades += amount;
  awardPoints(desk, portfolio._id, 'trade', amount);
  extendStreak(desk, portfolio);
}
