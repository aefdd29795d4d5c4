import mongoose from 'mongoose';
import { CashRecord } from '../../models/CashRecord.js';
import { Order } from '../../models/Order.js';
import { PointEntry } from '../../models/PointEntry.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Task } from '../../models/Task.js';
import { Trade } from '../../models/Trade.js';
import { byOwner } from '../byOwner.js';
import { DIVIDEND_QUEUE } from '../orders/dividends.js';
import { problemsIn } from './bookChecks.js';

const PORTFOLIOS_PER_READ = 200;
const RECORDS_PER_SNAPSHOT = 20_000;
const RECORDS_PER_READ = 1000;
const ORDER_FIELDS = 'portfolioId status side symbol qty fillPrice heldCash origin'.split(' ');

/** Symbol → the ticks on which anyone was paid its dividend. A replayed past has no real ticks. */
async function readDividendTicks() {
  const symbols = await CashRecord.collection
    .aggregate([
      { $match: { kind: 'dividend', tickSeq: { $gt: 0 } } },
      { $group: { _id: '$symbol', ticks: { $addToSet: '$tickSeq' } } },
    ])
    .toArray();
  return new Map(symbols.map(({ _id, ticks }) => [_id, ticks]));
}

/** Few enough records that they are read before the database forgets the snapshot. */
async function readNextBatch(afterId, session) {
  const portfolios = await Portfolio.collection
    .find({ _id: { $gt: afterId } }, { session, sort: { _id: 1 }, limit: PORTFOLIOS_PER_READ })
    .toArray();
  let records = 0;
  const last = portfolios.findIndex(({ seq }) => (records += seq) > RECORDS_PER_SNAPSHOT);
  return last < 0 ? portfolios : portfolios.slice(0, last + 1);
}

async function checkNextBatch(afterId, dividendTicks, session) {
  const portfolios = await readNextBatch(afterId, session);
  const ids = portfolios.map((portfolio) => portfolio._id);
  const sweep = await Task.collection.findOne(
    { queue: DIVIDEND_QUEUE },
    { session, sort: { tickSeq: 1 } },
  );

  // The indexes hold each owner's records newest first, so they are walked backwards.
  function stream(Model, owner, { sort, projection }) {
    const options = { session, projection, batchSize: RECORDS_PER_READ };
    const cursor = Model.collection.find({ [owner]: { $in: ids } }, options);
    return byOwner(cursor.sort({ [owner]: -1, ...sort }), owner);
  }
  const streams = Object.entries({
    trades: stream(Trade, 'portfolioId', { sort: { seq: 1 } }),
    cashRecords: stream(CashRecord, 'portfolioId', { sort: { seq: 1 } }),
    orders: stream(Order, 'portfolioId', { projection: ORDER_FIELDS }),
    pointEntries: stream(PointEntry, 'profileId', { projection: ['profileId', 'amount'] }),
  });

  const problems = [];
  for (const portfolio of portfolios.toReversed()) {
    const records = Object.fromEntries(streams.map(([name, of]) => [name, of(portfolio._id)]));
    const dividends = { dividendTicks, unswept: sweep?.tickSeq ?? Infinity };
    problems.push(await problemsIn(portfolio, records, dividends));
  }
  return { problems: problems.flat(), ids };
}

/**
 * Each batch is read at one instant, so the audit can run while the market does.
 * `onProgress(done, total)` counts portfolios.
 */
export async function checkPortfolios(onProgress) {
  const client = mongoose.connection.getClient();
  const [count, dividendTicks] = await Promise.all([
    Portfolio.collection.estimatedDocumentCount(),
    readDividendTicks(),
  ]);
  const problems = [];
  for (let [afterId, done] = ['', 0]; afterId !== undefined;) {
    const batch = await client.withSession({ snapshot: true }, (session) =>
      checkNextBatch(afterId, dividendTicks, session),
    );
    problems.push(batch.problems);
    afterId = batch.ids.at(-1);
    onProgress?.((done += batch.ids.length), Math.max(done, count));
  }
  return problems.flat();
}
