import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import mongoose from 'mongoose';
import { isDatabaseUp } from '../database/connection.js';
import { newId } from '../models/ids.js';
import { Bulletin } from '../models/Bulletin.js';
import { MarketState } from '../models/MarketState.js';
import { FACTS } from './facts.js';

const REOPEN_AFTER_MS = 250;

// A tick is heard as the change to the market's own document, and so is not stored a second time.
const HEARD = {
  $or: [
    { 'ns.coll': Bulletin.collection.name, operationType: 'insert' },
    { 'ns.coll': MarketState.collection.name, operationType: { $in: ['insert', 'update'] } },
  ],
};

function known(fact) {
  if (!FACTS.has(fact)) throw new Error(`${fact} is not in the list of facts`);
  return fact;
}

/** Stops the driver from retrying a transaction for minutes while the database is away. */
function requireDatabase() {
  if (!isDatabaseUp()) {
    throw new mongoose.mongo.MongoNotConnectedError('The database is away');
  }
}

/**
 * Tells every process what a transaction has changed, so that each can answer from memory.
 * Listeners of 'factsMissed' drop what they hold: it follows any gap in which news may have been lost.
 */
export async function createBus({ log }) {
  const origin = newId();
  const events = new EventEmitter().setMaxListeners(0);
  const heardOnce = new Set();
  let stream;
  let closed = false;

  function emit(fact, payload) {
    for (const listener of events.listeners(fact)) {
      try {
        listener(payload);
      } catch (err) {
        log.error({ err, fact }, 'A listener failed');
      }
    }
  }

  // Our own bulletins come twice, from the commit and from the stream. Whichever is first counts.
  function deliver(bulletin) {
    if (bulletin.origin === origin) {
      if (heardOnce.delete(bulletin._id)) return;
      heardOnce.add(bulletin._id);
    }
    for (const { fact, payload } of bulletin.facts) emit(fact, payload);
  }

  async function openStream() {
    const { operationTime } = await mongoose.connection.db.command({ ping: 1 });
    stream = mongoose.connection.db.watch([{ $match: HEARD }], {
      startAtOperationTime: operationTime,
    });
  }

  async function listen() {
    while (!closed) {
      try {
        if (stream.closed) {
          await openStream();
          emit('factsMissed');
        }
        for await (const { ns, fullDocument, updateDescription } of stream) {
          if (ns.coll === Bulletin.collection.name) deliver(fullDocument);
          else emit('marketStored', fullDocument ?? updateDescription.updatedFields);
        }
      } catch (err) {
        if (closed) break;
        log.debug({ err }, 'The change stream broke');
        await stream.close();
        await sleep(REOPEN_AFTER_MS);
      }
    }
    await stream.close();
  }

  const bulletinOf = (facts) => ({ _id: newId(), origin, facts, createdAt: new Date() });

  async function transactionOn(session, work) {
    let bulletin;
    let market;
    const result = await session.withTransaction(async () => {
      requireDatabase();
      bulletin = bulletinOf([]);
      const value = await work(session, (fact, payload = {}) => {
        if (fact === 'marketStored') market = payload;
        else bulletin.facts.push({ fact: known(fact), payload });
      });
      if (bulletin.facts.length) await Bulletin.collection.insertOne(bulletin, { session });
      return value;
    });
    if (market) emit('marketStored', market);
    if (bulletin.facts.length) deliver(bulletin);
    return result;
  }

  await openStream();
  listen();

  return {
    /** Listens to one fact or several. Returns a function that stops listening. */
    on(facts, listener) {
      const names = [facts].flat().map(known);
      names.forEach((fact) => events.on(fact, listener));
      return () => names.forEach((fact) => events.off(fact, listener));
    },

    /** Tells this process alone. */
    tellHere: (fact, payload) => emit(known(fact), payload),

    /** For news of something already stored, so this process need not wait for the bulletin to be. */
    async publish(fact, payload = {}) {
      const bulletin = bulletinOf([{ fact: known(fact), payload }]);
      const stored = Bulletin.collection.insertOne(bulletin);
      deliver(bulletin);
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
