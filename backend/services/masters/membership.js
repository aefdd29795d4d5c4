import { isMaster } from '../../../rules/masters/eligibility.js';
import { Refusal } from '../../../rules/refusal.js';
import { Portfolio } from '../../models/Portfolio.js';
import { stopFollowsOn } from '../copying/stopFollows.js';

export const masterNotFound = () =>
  new Refusal('masterNotFound', { status: 404, field: 'masterId' });

/** The Master's portfolio as it is stored now. */
export async function requireMaster({ market }, id) {
  const portfolio = await Portfolio.collection.findOne({ _id: id });
  if (!portfolio || !isMaster(portfolio, market.now())) throw masterNotFound();
  return portfolio;
}

/** Opts in or out as part of a ledger change. Opting out stops every follow on the user. */
export function changeOptIn(unit, id, optedIn) {
  if (!unit.portfolio(id) || unit.portfolio(id).optedIn === optedIn) return;
  Object.assign(unit.touch(id), { optedIn, optedInAt: optedIn ? unit.now : null });
  unit.publish('portfolios', { ids: [id] });
  if (!optedIn) stopFollowsOn(unit, id, 'optedOut');
}

export const setOptIn = ({ ledger }, id, optedIn) =>
  ledger.change(id, (unit) => changeOptIn(unit, id, optedIn));
