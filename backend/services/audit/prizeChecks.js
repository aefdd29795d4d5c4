import mongoose from 'mongoose';
import { PointEntry } from '../../models/PointEntry.js';
import { Tournament } from '../../models/Tournament.js';
import { findWinners } from '../tournaments/prizes.js';

const termsOf = (profileId, rank, points) => `${points} points to ${profileId} for rank ${rank}`;

async function problemsOf(tournament, session) {
  const winners = await findWinners(tournament, session);
  const payments = await PointEntry.collection
    .find({ tournamentId: tournament._id }, { session })
    .toArray();
  // A prize of 0 was forfeited by a suspension, or set so by an admin.
  const owed = new Set(
    winners
      .filter(({ prize }) => prize !== 0)
      .map(({ profileId, rank }) => termsOf(profileId, rank, tournament.prizes[rank - 1])),
  );
  const undue = payments
    .map(({ profileId, rank, amount }) => termsOf(profileId, rank, amount))
    .filter((terms) => !owed.delete(terms));
  return [
    ...undue.map((terms) => `Tournament ${tournament._id}: paid ${terms}, which was not owed`),
    ...[...owed].map((terms) => `Tournament ${tournament._id}: never paid ${terms}`),
  ];
}

/** Each prize rank of a finished tournament was paid once, to its holder, at its amount. */
export async function checkPrizes() {
  const client = mongoose.connection.getClient();
  const problems = [];
  const paid = Tournament.collection.find({ status: 'finished', stage: { $exists: false } });
  for (const tournament of await paid.toArray()) {
    problems.push(
      ...(await client.withSession({ snapshot: true }, (session) =>
        problemsOf(tournament, session),
      )),
    );
  }
  return problems;
}
