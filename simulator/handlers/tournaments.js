import { newId } from '../../backend/models/ids.js';
import { startTally, tallyOf } from '../../backend/services/tournaments/tallies.js';
import { translatorFor } from '../../backend/services/translate.js';
import { navOf } from '../../rules/desk/portfolio.js';
import { Refusal } from '../../rules/refusal.js';
import { unrankedPlace } from '../../rules/tournaments/ranking.js';
import { checkJoinable } from '../../rules/tournaments/schedule.js';
import { openTally, scoreOf } from '../../rules/tournaments/scoring.js';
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

export const presentTournament = (world, tournament, { user, locale }) =>
  tournamentView(tournament, {
    entry: entryOf(world, tournament, user.id),
    prizes: world.pointRules.ranks,
    now: world.market.now(),
    translate: translatorFor(locale),
  });

const leaderboardOf = (world, call) =>
  pageOf(rankedEntries(world, tournamentOf(world, call)), call.query, (entry) =>
    leaderboardRowView(entry, {
      displayName: world.profiles.get(entry.profileId)?.displayName,
      translate: translatorFor(call.locale),
    }),
  );

function enter(world, desk, tournament, profileId) {
  const { _id: tournamentId, status, startAt } = tournament;
  const prices = world.market.prices();
  const portfolio = desk.portfolio(profileId);
  if (status === 'active') {
    const own = where(world.trades, { portfolioId: profileId });
    const earlierTrades = own.filter(({ at }) => at >= startAt);
    startTally(desk, profileId, tournamentId, { prices, earlierTrades });
  }
  const nav = navOf(portfolio, prices);
  const joinOrder = (tournament.entrants += 1);
  world.entries.push({
    _id: newId(),
    tournamentId,
    profileId,
    joinOrder,
    joinedAt: desk.now,
    place: unrankedPlace(joinOrder),
    score: scoreOf(tournament, tallyOf(portfolio, tournamentId) ?? openTally(nav), nav),
  });
}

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
    checkJoinable(tournament, world.market.now());
    if (entryOf(world, tournament, id)) throw new Refusal('tournamentJoined', { status: 409 });
    change(world, (desk) => enter(world, desk, tournament, id));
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
