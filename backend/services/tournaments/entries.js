import { navOf } from '../../../rules/desk/portfolio.js';
import { Refusal } from '../../../rules/refusal.js';
import { unrankedPlace } from '../../../rules/tournaments/ranking.js';
import { checkJoinable } from '../../../rules/tournaments/schedule.js';
import { openTally, scoreOf } from '../../../rules/tournaments/scoring.js';
import { entryView } from '../../../rules/views/tournaments.js';
import { Entry } from '../../models/Entry.js';
import { newId } from '../../models/ids.js';
import { Tournament } from '../../models/Tournament.js';
import { stillThere } from '../ledger/portfolios.js';
import { rankSmallTournaments } from './standings.js';
import { startTally, tallyOf, tradesSince } from './tallies.js';
import { requireTournament } from './tournaments.js';

/** Returns whether the newcomer has fills to be ranked by. */
async function enter(desk, profileId, tournamentId, prices) {
  const { now } = desk;
  const { session } = desk.storage;
  const portfolio = stillThere(desk.portfolio(profileId));
  const tournament = await requireTournament(tournamentId, session);
  checkJoinable(tournament, now);
  if (await Entry.collection.findOne({ profileId, tournamentId }, { session })) {
    throw new Refusal('tournamentJoined', { status: 409 });
  }

  // This write numbers the entrants, and conflicts with a start or finish that is under way.
  await Tournament.collection.updateOne(
    { _id: tournamentId },
    { $inc: { entrants: 1 } },
    { session },
  );
  const joinOrder = tournament.entrants + 1;
  if (tournament.status === 'active') {
    const earlierTrades = await tradesSince(profileId, tournament.startAt, session);
    startTally(desk, profileId, tournamentId, { prices, earlierTrades });
  }

  const nav = navOf(portfolio, prices);
  const tally = tallyOf(portfolio, tournamentId) ?? openTally(nav);
  const standing = {
    score: scoreOf(tournament, tally, nav),
    rank: null,
    place: unrankedPlace(joinOrder),
  };
  await Entry.collection.insertOne(
    { _id: newId(), tournamentId, profileId, joinedAt: now, joinOrder, ...standing },
    { session },
  );
  return tally.fills > 0;
}

export async function joinTournament(ctx, profileId, tournamentId) {
  const hasFills = await ctx.ledger.change(profileId, (desk) =>
    enter(desk, profileId, tournamentId, ctx.market.prices()),
  );
  if (hasFills) await rankSmallTournaments(ctx, [tournamentId]);
  return entryView(await Entry.collection.findOne({ profileId, tournamentId }));
}

export const anonymiseEntries = (profileId, session) =>
  Entry.collection.updateMany({ profileId }, { $unset: { profileId: 1 } }, { session });
