import mongoose from 'mongoose';
import { Order } from '../../models/Order.js';
import { PointEntry } from '../../models/PointEntry.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Trade } from '../../models/Trade.js';
import { problemsIn } from './bookChecks.js';

const PORTFOLIOS_PER_READ = 200;

async function readByOwner(Model, field, ids, session) {
  const byOwner = new Map(ids.map((id) => [id, []]));
  for await (const document of Model.collection.find({ [field]: { $in: ids } }, { session })) {
    byOwner.get(document[field]).push(document);
  }
  return byOwner;
}

async function checkNextBatch(afterId, session) {
  const portfolios = await Portfolio.collection
    .find({ _id: { $gt: afterId } }, { session, sort: { _id: 1 }, limit: PORTFOLIOS_PER_READ })
    .toArray();
  const ids = portfolios.map((portfolio) => portfolio._id);
  const orders = await readByOwner(Order, 'portfolioId', ids, session);
  const trades = await readByOwner(Trade, 'portfolioId', ids, session);
  const entries = await readByOwner(PointEntry, 'profileId', ids, session);
  const problems = portfolios.flatMap((portfolio) =>
    problemsIn({
      portfolio,
      orders: orders.get(portfolio._id),
      trades: trades.get(portfolio._id).sort((a, b) => a.seq - b.seq),
      pointEntries: entries.get(portfolio._id),
    }),
  );
  return { problems, lastId: ids.at(-1) };
}

/** Each batch is read at one instant, so the audit can run while the market does. */
export async function checkPortfolios() {
  const client = mongoose.connection.getClient();
  const problems = [];
  for (let afterId = ''; afterId !== undefined;) {
    const batch = await client.withSession({ snapshot: true }, (session) =>
      checkNextBatch(afterId, session),
    );
    problems.push(...batch.problems);
    afterId = batch.lastId;
  }
  return problems;
}
