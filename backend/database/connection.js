import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import mongoose from 'mongoose';
import { SetupError } from '../config/SetupError.js';

const { MongoError, MongoNetworkError, MongoNotConnectedError, MongoServerSelectionError } =
  mongoose.mongo;

export const APP_NAME = 'tamtrade';
export const PROCESS_NAME = `${APP_NAME} ${randomUUID()}`;

const OPTIONS = {
  appName: PROCESS_NAME,
  writeConcern: { w: 'majority', journal: true },
  // A request should fail fast while the database is away, not queue until it returns.
  serverSelectionTimeoutMS: 3000,
  connectTimeoutMS: 6000,
  heartbeatFrequencyMS: 1000,
  bufferCommands: false,
  // Migrations build the collections and indexes.
  autoCreate: false,
  autoIndex: false,
};

const PASSING_LABELS = [
  'RetryableWriteError',
  'TransientTransactionError',
  'UnknownTransactionCommitResult',
];
const PASSING_CODES =
  /^(NotWritablePrimary|NotPrimary|Interrupted|ShutdownInProgress|PrimarySteppedDown)/;

let hasPrimary = false;
const changes = new EventEmitter();

export const isDatabaseUp = () => hasPrimary;

/** Calls `listener(up)` as the database goes away and comes back. Returns how to stop. */
export function onDatabaseChange(listener) {
  changes.on('change', listener);
  return () => changes.off('change', listener);
}

/** True of an error that says the database is away or changing primary: worth a retry. */
export const isDatabaseAway = (error) =>
  error instanceof MongoNetworkError ||
  error instanceof MongoNotConnectedError ||
  error instanceof MongoServerSelectionError ||
  error instanceof mongoose.Error.MongooseServerSelectionError ||
  // A bulk write wraps whatever stopped it.
  (error.errorResponse instanceof MongoError && isDatabaseAway(error.errorResponse)) ||
  (error instanceof MongoError &&
    (PASSING_CODES.test(error.codeName) ||
      PASSING_LABELS.some((label) => error.hasErrorLabel(label))));

/** The index that a write collided with, as `{field: 1}`, or undefined for any other error. */
export const duplicateKeyOf = (error) => (error.code === 11000 ? error.keyPattern : undefined);

export async function connect(uri) {
  try {
    await mongoose.connect(uri, OPTIONS);
  } catch (cause) {
    throw new SetupError(`Cannot reach MongoDB (${cause.message}). Check MONGODB_URI.`, { cause });
  }
  const hello = await mongoose.connection.db.admin().command({ hello: 1 });
  if (!hello.setName && hello.msg !== 'isdbgrid') {
    await mongoose.disconnect();
    throw new SetupError(
      'MONGODB_URI names a standalone server. Transactions need a replica set, even of one node.',
    );
  }
  // Mongoose's own readyState also turns false when a busy event loop misses a heartbeat.
  hasPrimary = true;
  mongoose.connection.getClient().on('topologyDescriptionChanged', ({ newDescription }) => {
    const had = hasPrimary;
    hasPrimary = [...newDescription.servers.values()].some((server) => server.isWritable);
    if (hasPrimary !== had) changes.emit('change', hasPrimary);
  });
}

export const disconnect = () => mongoose.disconnect();
