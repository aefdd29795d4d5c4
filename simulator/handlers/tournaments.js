import { enter } from '../../rules/tournaments/entries.js';
import { pointEntryView, pointsView } from '../../rules/views/points.js';
import { entryView, leaderboardRowView, tournamentView } from '../../rules/views/tournaments.js';
import { rankedEntries } from '../tournaments.js';
import { change, findOne, newestFirst, pageOf, requireOne, where } from '../world.js';

const NEXT_FIRST = {
  active: (a, b) => a.endAt - b.endAt,
  upcoming: (a, b) => a.startAt - b.startAt,
  finished: (a, b) => b.endAt - a.endAt,
};

export const tournamentOf = (world, { params }) =>
  requireOne(world.tournaments, { _id: params.id }, 'tournamentNotFound');

const entryOf = (world, tournament, profileId) =>
  findOne(rankedEntries(world, tournament), { profileId });

export const presentTournament = (world, tournament, { user, translate }) =>
  tournamentView(tournament, {
    entry: entryOf(world, tournament, user.id),
    pointRules: world.pointRules,
    now: world.market.now(),
    translate,
  });

const leaderboardOf = (world, call) =>
  pageOf(rankedEntries(world, tournamentOf(world, call)), call.query, (entry) =>
    leaderboardRowView(entry, {
      displayName: world.profiles.get(entry.profileId)?.displayName,
      translate: call.translate,
    }),
  );

export default {
  'get /tournaments'(world, call) {
    const { status } = call.query;
    const listed = status
      ? where(world.tournaments, { status }).sort(NEXT_FIRST[status])
      : world.tournaments.toReversed();
    return pageOf(listed, call.query, (tournament) => presentTournament(world, tournament, call));
  },

  'get /tournaments/:id': (world, call) => ({
    ...presentTournament(world, tournamentOf(world, call), call),
    leaderboard: leaderboardOf(world, call),
  }),

  'get /tournaments/:id/leaderboard': leaderboardOf,

  'post /tournaments/:id/join'(world, call) {
    const tournament = tournamentOf(world, call);
    const { id } = call.user;
    const situation = {
      prices: world.market.prices(),
      joined: entryOf(world, tournament, id),
      tradesInWindow: where(world.trades, { portfolioId: id }).filter(
        ({ at }) => at >= tournament.startAt,
      ),
    };
    world.entries.push(change(world, (desk) => enter(desk, tournament, id, situation)));
    tournament.entrants += 1;
    return entryView(entryOf(world, tournament, id));
  },

  'get /points': (world, { user, query }) => ({
    ...pointsView(world.portfolios.get(user.id), {
      rules: world.pointRules,
      now: world.market.now(),
    }),
    ...newestFirst(where(world.pointEntries, { profileId: user.id }), query, pointEntryView),
  }),
};
