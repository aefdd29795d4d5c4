import { Refusal } from '../../../rules/refusal.js';
import { leaderboardRowView, tournamentView } from '../../../rules/views/tournaments.js';
import { Entry } from '../../models/Entry.js';
import { Tournament } from '../../models/Tournament.js';
import { readDisplayNames } from '../accounts/displayNames.js';
import { findPage } from '../paging.js';
import { translatorFor } from '../translate.js';

// What comes next comes first.
const ORDER_BY_STATUS = {
  active: { endAt: 1, _id: 1 },
  upcoming: { startAt: 1, _id: 1 },
  finished: { endAt: -1, _id: -1 },
};

export async function requireTournament(id, session) {
  const tournament = await Tournament.collection.findOne({ _id: id }, { session });
  if (!tournament) throw new Refusal('tournamentNotFound', { status: 404 });
  return tournament;
}

/** The tournaments as this user sees them, each with their own entry. */
export async function presentTournaments({ ledger, market }, tournaments, { user, locale }) {
  const entries = await Entry.collection
    .find({ profileId: user.id, tournamentId: { $in: tournaments.map(({ _id }) => _id) } })
    .toArray();
  return tournaments.map((tournament) =>
    tournamentView(tournament, {
      entry: entries.find((entry) => entry.tournamentId === tournament._id),
      pointRules: ledger.pointRules(),
      now: market.now(),
      translate: translatorFor(locale),
    }),
  );
}

export async function listTournaments(ctx, { status, ...page }, reader) {
  const { items, next } = await findPage(Tournament, status ? { status } : {}, page, {
    sort: ORDER_BY_STATUS[status],
  });
  return { items: await presentTournaments(ctx, items, reader), next };
}

async function leaderboardOf({ _id: tournamentId }, page, locale) {
  const sort = { place: 1, joinOrder: 1 };
  const { items, next } = await findPage(Entry, { tournamentId }, page, { sort });
  const names = await readDisplayNames(items.map((entry) => entry.profileId));
  const translate = translatorFor(locale);
  const rowOf = (entry) =>
    leaderboardRowView(entry, { displayName: names.get(entry.profileId), translate });
  return { items: items.map(rowOf), next };
}

export const readLeaderboard = async (id, page, locale) =>
  leaderboardOf(await requireTournament(id), page, locale);

export async function readTournament(ctx, id, page, reader) {
  const tournament = await requireTournament(id);
  const [[view], leaderboard] = await Promise.all([
    presentTournaments(ctx, [tournament], reader),
    leaderboardOf(tournament, page, reader.locale),
  ]);
  return { ...view, leaderboard };
}
