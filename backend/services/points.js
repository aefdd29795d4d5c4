import { pointEntryView, pointsView } from '../../rules/views/points.js';
import { PointEntry } from '../models/PointEntry.js';
import { requirePortfolio } from './ledger/portfolios.js';
import { findPage } from './paging.js';

export async function readPoints({ ledger, market }, profileId, page) {
  const [portfolio, history] = await Promise.all([
    requirePortfolio(profileId),
    findPage(PointEntry, { profileId }, page, { sort: { seq: -1 }, view: pointEntryView }),
  ]);
  return {
    ...pointsView(portfolio, { rules: ledger.pointRules(), now: market.now() }),
    ...history,
  };
}
