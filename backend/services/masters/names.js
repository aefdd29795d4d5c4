import { LRUCache } from 'lru-cache';
import { Profile } from '../../models/Profile.js';
import { byId, readById } from '../batchedReads.js';

const KEPT = 10_000;

/**
 * Returns `readMasters(ids)`: id → Profile, for its names, which nearly every answer to a Follower
 * shows. They are stored nowhere else, so none outlives its account.
 */
export function createMasterNames({ bus }) {
  const kept = new LRUCache({
    max: KEPT,
    memoMethod(id) {
      const reading = readById(Profile, id);
      reading.catch(() => kept.delete(id));
      return reading;
    },
  });
  bus.on(['profileChanged', 'accountDeleted'], ({ ids }) => ids.forEach((id) => kept.delete(id)));
  bus.on('factsMissed', () => kept.clear());

  return async (ids) => byId(await Promise.all(ids.map((id) => kept.memo(id))));
}
