import { DAY } from '../calendar.js';
import { Refusal } from '../refusal.js';

export const REQUIRED_DAYS = 30;
export const REQUIRED_CLOSING_TRADES = 20;

/** When the record becomes old enough. A portfolio that was never reset counts from its opening. */
export const seasonedAt = (portfolio) => new Date(+portfolio.resetAt + REQUIRED_DAYS * DAY);

export const recordDays = (portfolio, now) =>
  Math.max(0, Math.floor((now - portfolio.resetAt) / DAY));

const isEligible = (portfolio, now) =>
  !portfolio.suspended &&
  portfolio.stats.closingTrades >= REQUIRED_CLOSING_TRADES &&
  recordDays(portfolio, now) >= REQUIRED_DAYS;

/** A Master has opted in and is eligible. Nothing is stored for it, since time alone changes it. */
export const isMaster = (portfolio, now) =>
  Boolean(portfolio.optedIn) && isEligible(portfolio, now);

export const masterNotFound = () =>
  new Refusal('masterNotFound', { status: 404, field: 'masterId' });

/** When the last of the three conditions was met, or null for someone who is no Master. */
export function masterSince(portfolio, now) {
  if (!isMaster(portfolio, now)) return null;
  return new Date(Math.max(portfolio.optedInAt, portfolio.qualifiedAt, seasonedAt(portfolio)));
}

/** A Master is told once after each reset, however often they opt out and in. */
export const awaitsAnnouncement = ({ optedIn, announcedEpoch, epoch }) =>
  optedIn && announcedEpoch !== epoch;

/** Tells someone that they have become a Master, if they have and do not know. */
export function announceMaster(desk, id) {
  const portfolio = desk.portfolio(id);
  if (!portfolio || !awaitsAnnouncement(portfolio) || !isMaster(portfolio, desk.now)) return;
  desk.touch(id).announcedEpoch = portfolio.epoch;
  desk.notify(id, 'becameMaster', { masterId: id });
}

/** How far a portfolio is on the way to Master. */
export const masterProgress = ({ portfolio, now }) => ({
  isMaster: isMaster(portfolio, now),
  masterSince: masterSince(portfolio, now),
  optedIn: Boolean(portfolio.optedIn),
  eligible: isEligible(portfolio, now),
  days: recordDays(portfolio, now),
  requiredDays: REQUIRED_DAYS,
  closingTrades: portfolio.stats.closingTrades,
  requiredClosingTrades: REQUIRED_CLOSING_TRADES,
});
