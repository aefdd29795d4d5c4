import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { SetupError } from '../config/SetupError.js';

const { MongoClient, MongoNetworkError } = mongoose.mongo;
const USERNAME = 'tamtrade';
const AUTHENTICATION_FAILED = 18;
const NOT_YET_INITIALIZED = 94;
const INVALID_CONFIG = 93;
const ELECTION_MS = 120_000;

export const localUri = ({ port, password }) =>
  `mongodb://${USERNAME}:${password}@127.0.0.1:${port}/tamtrade?authSource=admin&directConnection=true`;

/** Until its first user exists, mongod lets a loopback client in for the setup alone. */
async function connectForSetup({ port, password }) {
  try {
    return { client: await MongoClient.connect(localUri({ port, password })), hasUser: true };
  } catch (error) {
    if (error.code !== AUTHENTICATION_FAILED) throw error;
    const uri = `mongodb://127.0.0.1:${port}/?directConnection=true`;
    return { client: await MongoClient.connect(uri), hasUser: false };
  }
}

async function configure(admin, port) {
  const config = { _id: 'tamtrade', version: 1, members: [{ _id: 0, host: `127.0.0.1:${port}` }] };
  try {
    await admin.command({ replSetGetStatus: 1 });
  } catch (error) {
    // A stored config is invalid when it names the port of an earlier start.
    if (error.code === INVALID_CONFIG)
      await admin.command({ replSetReconfig: config, force: true });
    else if (error.code === NOT_YET_INITIALIZED) await initiate(admin, config);
    else throw error;
  }
}

async function initiate(admin, config) {
  try {
    await admin.command({ replSetInitiate: config });
  } catch (error) {
    // A restarted mongod reports itself uninitialised until it has loaded its stored config.
    if (!['AlreadyInitialized', 'ConflictingOperationInProgress'].includes(error.codeName))
      throw error;
  }
}

/** Makes a running mongod the primary of a one-node set, with a password. Safe to repeat. */
export async function prepareReplicaSet({ port, password }) {
  const { client, hasUser } = await connectForSetup({ port, password });
  try {
    const admin = client.db('admin');
    const deadline = performance.now() + ELECTION_MS;
    while (!(await admin.command({ hello: 1 })).isWritablePrimary) {
      if (performance.now() > deadline)
        throw new SetupError('The local MongoDB did not become primary.');
      await configure(admin, port);
      await sleep(50);
    }
    if (!hasUser) await admin.command({ createUser: USERNAME, pwd: password, roles: ['root'] });
  } finally {
    await client.close();
  }
}

/** True if mongod is shutting down, which it shows by hanging up. */
export async function askToShutDown(access) {
  const client = new MongoClient(localUri(access), { serverSelectionTimeoutMS: 500 });
  try {
    await client.db('admin').command({ shutdown: 1, force: true, timeoutSecs: 0 });
    return true;
  } catch (error) {
    return error instanceof MongoNetworkError;
  } finally {
    await client.close();
  }
}
