// Names are now compared as they read. Look-alikes that were accepted before both keep their name:
// the later one's key gets an invisible tail, which no folded name has.

import { nameKeyOf } from '../../rules/displayName.js';

const TAIL = '\u200b';

export async function up(db) {
  const profiles = db.collection('profiles');
  const options = { projection: { displayName: 1, nameKey: 1 }, sort: { _id: 1 } };
  for await (const { _id, displayName, nameKey: oldKey } of profiles.find({}, options)) {
    let nameKey = nameKeyOf(displayName);
    if (nameKey === oldKey) continue;
    while (await profiles.findOne({ nameKey, _id: { $ne: _id } })) nameKey += TAIL;
    await profiles.updateOne({ _id }, { $set: { nameKey } });
  }
}
