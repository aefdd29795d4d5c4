import { Alert } from '../../models/Alert.js';

const ALERTS_PER_WRITE = 1000;

/**
 * Takes an order's note off its alerts, once this desk has committed. The task shares the queue of
 * the Master's fills, so it also reaches alerts that have yet to be written.
 */
export function clearMasterNote(desk, { _id, portfolioId }) {
  desk.storage.owe('clearMasterNote', `master:${portfolioId}`, {
    masterId: portfolioId,
    masterOrderId: _id,
  });
}

/** The same for every note of a Master's. */
export function clearMasterNotes(desk, masterId) {
  desk.storage.owe('clearMasterNote', `master:${masterId}`, { masterId });
}

export async function clearAlertNotes({ bus }, ofOrderOrMaster) {
  const alerts = await Alert.collection
    .find({ ...ofOrderOrMaster, masterNote: { $exists: true } }, { projection: { followerId: 1 } })
    .toArray();
  while (alerts.length > 0) {
    const batch = alerts.splice(-ALERTS_PER_WRITE);
    const filter = { _id: { $in: batch.map(({ _id }) => _id) } };
    await Alert.collection.updateMany(filter, { $unset: { masterNote: 1 } });
    await bus.publish('alertChanged', { ids: batch.map((alert) => alert.followerId) });
  }
}
