import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { isDatabaseUp } from '../database/connection.js';
import { newId } from '../models/ids.js';
import { Signal } from '../models/Signal.js';

const REOPEN_AFTER_MS = 250;

/** Stops the driver from retrying a transaction for minutes while the database is away. */
function requireDatabase() {
  if (!isDatabaseUp()) {
    throw new mongoose.mongo.MongoNotConnectedError('The database is away');
  }
}

/**
 * Tells every process what a transaction has changed, so that each can answer from memory.
 * Listeners of 'resync' drop what they hold: it follows any gap in which news may have been lost.
 */
export async function createBus({ log }) {
  const origin = newId();
  const events = new EventEmitter().setMaxListeners(0);
  const heardOnce = new Set();
  let stream;
  let closed = false;

  function emit(topic, payload) {
    for (const listener of events.listeners(topic)) {
      try {
        listener(payload);
      } catch (err) {
        log.error({ err, topic }, 'A listener failed');
      }
    }
  }

  // Our own signals come twice, from the commit and from the stream. Whichever is first counts.
  function deliver(signal) {
    if (signal.origin === origin) {
      if (heardOnce.delete(signal._id)) return;
      heardOnce.add(signal._id);
    }
    for (const { topic, payload } of signal.messages) emit(topic, payload);
  }

  async function openStream() {
    const { operationTime } = await mongoose.connection.db.command({ ping: 1 });
    stream = mongoose.connection.db
      .collection(Signal.collection.name)
      .watch([{ $match: { operationType: 'insert' } }], { startAtOperationTime: operationTime });
  }

  async function listen() {
    while (!closed) {
      try {
        if (stream.closed) {
          await openStream();
          emit('resync');
        }
        for await (const change of stream) deliver(change.fullDocument);
      } catch (err) {
        if (closed) break;
        log.debug({ err }, 'The change stream broke');
        await stream.close();
        await sleep(REOPEN_AFTER_MS);
      }
    }
    await stream.close();
  }

  const signalOf = (messages) => ({ _id: newId(), origin, messages, createdAt: new Date() });

  async function transactionOn(session, work) {
    let signal;
    const result = await session.withTransaction(async () => {
      requireDatabase();
      signal = signalOf([]);
      const publish = (topic, payload = {}) => signal.messages.push({ topic, payload });
      const value = await work(session, publish);
      if (signal.messages.length) await Signal.collection.insertOne(signal, { session });
      return value;
    });
    if (signal.messages.length) deliver(signal);
    return result;
  }

  await openStream();
  listen();

  return {
    /** Returns a function that stops listening. */
    on(topic, listener) {
      events.on(topic, listener);
      return () => events.off(topic, listener);
    },

    /** For news of something already stored, so this process need not wait for the signal to be. */
    async publish(topic, payload = {}) {
      const signal = signalOf([{ topic, payload }]);
      const stored = Signal.collection.insertOne(signal);
      deliver(signal);
      await stored;
    },

    /** Runs `work(session, publish)`, which may be retried. What it publishes goes out on commit. */
    transaction: (work) =>
      mongoose.connection.getClient().withSession((session) => transactionOn(session, work)),
    transactionOn,

    async close() {
      closed = true;
      await stream.close();
    },
  };
}
