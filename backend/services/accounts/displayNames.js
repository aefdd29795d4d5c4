import { Profile } from '../../models/Profile.js';
import { readByIds } from '../batchedReads.js';

/** Profile id → display name, for those of these accounts that still exist. */
export async function readDisplayNames(ids) {
  const profiles = await readByIds(Profile, ids);
  return new Map([...profiles].map(([id, { displayName }]) => [id, displayName]));
}
