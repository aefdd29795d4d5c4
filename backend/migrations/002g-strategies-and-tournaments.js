async function startRecentActions(db) {
  const withTime = { $mergeObjects: ['$$this', { at: '$lastRunAt' }] };
  const ordered = { $filter: { input: '$lastOutcomes', cond: '$$this.orderId', limit: 5 } };
  await db
    .collection('strategies')
    .updateMany({ recentActions: { $exists: false } }, [
      { $set: { recentActions: { $map: { input: ordered, in: withTime } } } },
    ]);
}

// Format 1 counted a NAV entrant's fills from before they joined.
async function countFillsSinceJoining(db) {
  const running = await db
    .collection('tournaments')
    .find({ status: 'active', metric: 'nav' })
    .toArray();
  for (const { _id: tournamentId, startAt } of running) {
    const late = { tournamentId, joinedAt: { $gt: startAt }, profileId: { $exists: true } };
    for await (const { profileId, joinedAt } of db.collection('entries').find(late)) {
      const fills = await db
        .collection('trades')
        .countDocuments({ portfolioId: profileId, at: { $gt: joinedAt } });
      await db
        .collection('portfolios')
        .updateOne(
          { _id: profileId, 'tallies.tournamentId': tournamentId },
          { $set: { 'tallies.$.fills': fills } },
        );
    }
  }
}

export async function up(db) {
  await startRecentActions(db);
  await countFillsSinceJoining(db);
  // A model that was scored without its baseline is trained again when it is next needed.
  await db.collection('trainedmodels').deleteMany({ baseline: { $exists: false } });
}
