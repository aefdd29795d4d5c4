import { followView, masterHoldingsView, pastProfitOf } from '../../../rules/views/follows.js';
import { Follow } from '../../models/Follow.js';
import { Order, UNFILLED_ORDERS } from '../../models/Order.js';
import { PastFollow } from '../../models/PastFollow.js';
import { stillThere } from '../ledger/portfolios.js';
import { findPage } from '../paging.js';
import { translatorFor } from '../translate.js';
import { readPortfolio } from './followStore.js';

/** The Follower's portfolio and unfilled copies, and the language and prices to show them in. */
async function readFollower(ctx, followerId, locale) {
  const portfolio = stillThere(await readPortfolio(ctx, followerId));
  const unfilled = { portfolioId: followerId, ...UNFILLED_ORDERS, source: 'copy' };
  const orders = portfolio.unfilled > 0 ? await Order.collection.find(unfilled).toArray() : [];
  const prices = ctx.market.prices();
  return { portfolio, orders, prices, locale, translate: translatorFor(locale) };
}

async function viewsOf(ctx, follows, follower) {
  const ids = follows.flatMap(({ mirrored }) => mirrored.flatMap(({ orderId }) => orderId ?? []));
  const projection = { qty: 1, reason: 1 };
  const [masters, startingBuys] = await Promise.all([
    ctx.readMasters(follows.map((follow) => follow.masterId)),
    ids.length > 0 ? Order.collection.find({ _id: { $in: ids } }, { projection }).toArray() : [],
  ]);
  const orders = [...follower.orders, ...startingBuys];
  return follows.map((follow) =>
    followView(follow, { ...follower, orders, master: masters.get(follow.masterId) }),
  );
}

export async function presentFollow(ctx, follow, locale) {
  const [view] = await viewsOf(ctx, [follow], await readFollower(ctx, follow.followerId, locale));
  return view;
}

export async function listFollows(ctx, followerId, { status, ...page }, locale) {
  const past = status === 'past';
  const [{ items, next }, follower] = await Promise.all([
    past
      ? findPage(PastFollow, { followerId }, page, { sort: { endId: -1 } })
      : findPage(Follow, { followerId }, page),
    readFollower(ctx, followerId, locale),
  ]);
  const total = past && { profit: pastProfitOf(follower.portfolio, follower.prices) };
  return { items: await viewsOf(ctx, items, follower), next, ...total };
}

export async function listMastersHoldings(ctx, follow, locale) {
  const [follower, master] = await Promise.all([
    readFollower(ctx, follow.followerId, locale),
    readPortfolio(ctx, follow.masterId),
  ]);
  return masterHoldingsView(follow, { ...follower, master });
}
