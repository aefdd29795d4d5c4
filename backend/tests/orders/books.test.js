import assert from 'node:assert/strict';
import { test } from 'node:test';
import { CashRecord } from '../../models/CashRecord.js';
import { Order } from '../../models/Order.js';
import { Portfolio } from '../../models/Portfolio.js';
import { Trade } from '../../models/Trade.js';
import { audit } from '../../services/audit/audit.js';
import { useMarket } from './support.js';

const market = useMarket();
const VALIDATION_FAILED = 121;

test('MongoDB refuses money and shares that are not whole numbers, or are below zero', async () => {
  const { id } = await market.trader({ holding: 100 });
  const fields = [
    [Portfolio, { _id: id }, 'cash'],
    [Portfolio, { _id: id }, 'positions.0.lots.0.qty'],
    [Trade, { portfolioId: id }, 'price'],
    [Order, { portfolioId: id }, 'qty'],
  ];
  for (const [Model, filter, field] of fields) {
    for (const bad of [NaN, Infinity, 0.5, -1, '100', null]) {
      const write = Model.collection.updateOne(filter, { $set: { [field]: bad } });
      await assert.rejects(write, { code: VALIDATION_FAILED }, `${field} took ${bad}`);
    }
  }
});

test('the audit finds each kind of planted fault', async () => {
  const [{ id }] = [await market.trader({ holding: 100 }), await market.trader({ holding: 100 })];
  await market.api.step({ dividends: [{ symbol: 'PTT', perShare: 1 }] });
  const faults = [
    [Portfolio, { $inc: { cash: 1 } }, /cash is/],
    [Portfolio, { $inc: { 'positions.0.lots.0.qty': 100 } }, /shares in lots/],
    [Portfolio, { $inc: { 'origins.0.realizedPnl': 1 } }, /cash by origin/],
    [Order, { $inc: { fillPrice: 1 } }, /one trade for each filled order/],
    [CashRecord, { $inc: { amount: 1 } }, /dividend \S+ is 10001/],
    [CashRecord, { $set: { portfolioId: 'nobody' } }, /PTT dividend of tick \d+ is unpaid/],
  ];
  for (const [{ collection }, fault, complaint] of faults) {
    const sound = await collection.findOneAndUpdate(
      { $or: [{ _id: id }, { portfolioId: id }] },
      fault,
    );
    const problems = await audit();
    await collection.replaceOne({ _id: sound._id }, sound);
    assert.match(problems.join('\n'), complaint);
  }
});
