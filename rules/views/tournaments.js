import { prizesOf } from '../tournaments/entries.js';

const twoDecimals = (score) => Math.round(score * 100) / 100;

/** The weekly tournament that the engine sets up has no stored name, and reads in either language. */
export const tournamentName = (tournament, translate) =>
  tournament.name ?? translate('tournaments.weeklyName');

/** `entry` is the reader's own, if they joined. */
export const tournamentView = (tournament, { entry, pointRules, now, translate }) => ({
  id: tournament._id,
  name: tournamentName(tournament, translate),
  metric: tournament.metric,
  period: tournament.period,
  startAt: tournament.startAt,
  endAt: tournament.endAt,
  status: tournament.status,
  entrants: tournament.entrants,
  prizes: prizesOf(tournament, pointRules),
  asOf: now,
  joined: Boolean(entry),
  me: entry ? entryView(entry) : null,
});

export const entryView = (entry) => ({
  id: entry._id,
  tournamentId: entry.tournamentId,
  profileId: entry.profileId ?? null,
  score: twoDecimals(entry.score),
  rank: entry.rank ?? null,
  prize: entry.prize ?? null,
  joinedAt: entry.joinedAt,
});

export const leaderboardRowView = (entry, { displayName, translate }) => ({
  ...entryView(entry),
  displayName: displayName ?? translate('tournaments.deletedEntrant'),
});
