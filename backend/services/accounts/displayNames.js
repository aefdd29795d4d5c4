import { Profile } from '../../models/Profile.js';

/** Profile id → display name, for those of these accounts that still exist. */
export async function readDisplayNames(ids) {
  const profiles = await Profile.collection
    .find({ _id: { $in: ids.filter(Boolean) } }, { projection: { displayName: 1 } })
    .toArray();
  return new Map(profiles.map(({ _id, displayName }) => [_id, displayName]));
}
