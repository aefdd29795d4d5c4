import { FEED_PAGE } from '../../../rules/copying/limits.js';
import { Alert } from '../../models/Alert.js';
import { Notice } from '../../models/Notice.js';
import { groupBy } from '../groupBy.js';
import { findAll } from './readers.js';

/**
 * Each owner's newest page: id → documents. One query serves the whole batch. When it runs into
 * its limit, it has met owners with long histories, and the rest are read one by one.
 */
async function newestPages(model, ownerField, orderField, ownerIds) {
  const read = (owner, limit) =>
    findAll(model, { [ownerField]: owner }, { sort: { [ownerField]: 1, [orderField]: -1 }, limit });

  const limit = ownerIds.length * FEED_PAGE;
  const found = await read({ $in: ownerIds }, limit);
  const pages = groupBy(found, (document) => document[ownerField]);
  if (found.length === limit) {
    const last = found.at(-1)[ownerField];
    const cutShort = (id) => id >= last && !(pages.get(id)?.length >= FEED_PAGE);
    await Promise.all(
      ownerIds.filter(cutShort).map(async (id) => pages.set(id, await read(id, FEED_PAGE))),
    );
  }
  return new Map(ownerIds.map((id) => [id, (pages.get(id) ?? []).slice(0, FEED_PAGE)]));
}

/** Each user's newest {alerts, notices}, with the queries that one user would take. */
export async function readHistories(userIds) {
  const ids = [...new Set(userIds)];
  const [alertsOf, noticesOf] = await Promise.all([
    newestPages(Alert, 'followerId', 'tradeId', ids),
    newestPages(Notice, 'profileId', '_id', ids),
  ]);
  return userIds.map((id) => ({ alerts: alertsOf.get(id), notices: noticesOf.get(id) }));
}
