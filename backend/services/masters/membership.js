import { isMaster, masterNotFound } from '../../../rules/masters/eligibility.js';
import { Portfolio } from '../../models/Portfolio.js';
import { stopFollowsOn } from '../copying/stopFollows.js';

/** The Master's portfolio as it is stored now. */
export async function requireMaster({ market }, id) {
  const portfolio = await Portfolio.collection.findOne({ _id: id });
  if (!portfolio || !isMaster(portfolio, market.now())) throw masterNotFound();
  return portfolio;
}

/** Opts in or out as part of a ledger change. Opting out stops every follow on the user. */
export function changeOptIn(desk, id, optedIn) {
  if (!desk.portfolio(id) || desk.portfolio(id).optedIn === optedIn) return;
  Object.assign(desk.touch(id), { optedIn, optedInAt: optedIn ? desk.now : null });
  desk.storage.publish('optInChanged', { ids: [id] });
  if (!optedIn) stopFollowsOn(desk, id, 'optedOut');
}

export const setOptIn = ({ ledger }, id, optedIn) =>
  ledger.change(id, (desk) => changeOptIn(desk, id, optedIn));
