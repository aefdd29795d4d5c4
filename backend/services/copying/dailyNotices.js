import { tellOfCopies, tellOfNewFollowers } from '../../../rules/copying/digest.js';
import { Follow } from '../../models/Follow.js';
import { FollowerCount } from '../../models/FollowerCount.js';
import { Portfolio } from '../../models/Portfolio.js';
import { changeInBatches } from '../ledger/batches.js';

const idsWith = ({ collection }, field) =>
  collection
    .find({ [field]: { $exists: true } }, { projection: { _id: 1 } })
    .map(({ _id }) => _id)
    .toArray();

async function tellMaster(desk, masterId) {
  const { session } = desk.storage;
  const told = { $unset: { untoldFrom: 1 } };
  const before = await FollowerCount.collection.findOneAndUpdate({ _id: masterId }, told, {
    session,
  });
  if (!before?.untoldFrom) return;
  const newcomers = { masterId, active: true, _id: { $gte: before.untoldFrom } };
  const count = await Follow.collection.countDocuments(newcomers, { session });
  tellOfNewFollowers(desk, masterId, count);
}

/** The task at each day's end. Telling clears what was told, so a second run tells nobody twice. */
export async function giveDailyNotices({ ledger }, { payload: { at } }) {
  const tell = (ids, tellOne) =>
    changeInBatches(
      ledger,
      ids,
      (id) => id,
      async (desk, batch) => {
        desk.now = at;
        for (const id of batch) await tellOne(desk, id);
      },
    );
  await tell(await idsWith(Portfolio, 'untoldCopies'), tellOfCopies);
  await tell(await idsWith(FollowerCount, 'untoldFrom'), tellMaster);
}
