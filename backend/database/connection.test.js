import assert from 'node:assert/strict';
import { test } from 'node:test';
import mongoose from 'mongoose';
import { isDatabaseAway } from './connection.js';

const { MongoBulkWriteError, MongoNetworkError } = mongoose.mongo;

test('a bulk write counts as cut off by the network, but not by a duplicate key', () => {
  const stoppedBy = (cause) => new MongoBulkWriteError(cause, {});
  assert.equal(isDatabaseAway(stoppedBy(new MongoNetworkError('read ECONNRESET'))), true);
  assert.equal(isDatabaseAway(stoppedBy({ message: 'E11000', code: 11000 })), false);
});
