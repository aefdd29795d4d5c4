import { enter } from '../../../rules/tournaments/entries.js';
import { entryView } from '../../../rules/views/tournaments.js';
import { Entry } from '../../models/Entry.js';
import { Tournament } from '../../models/Tournament.js';
import { Trade } from '../../models/Trade.js';
import { stillThere } from '../ledger/portfolios.js';
import { rankSmallTournaments } from './standings.js';
import { requireTournament } from './tournaments.js';

/** Reads back from the newest trade, so that a long history before `since` costs nothing. */
async function tradesSince(portfolioId, since, session) {
  const trades = [];
  const projection = { symbol: 1, side: 1, realizedPnl: 1, at: 1 };
  const newestFirst = Trade.collection.find(
    { portfolioId },
    { session, projection, sort: { seq: -1 } },
  );
  for await (const trade of newestFirst) {
    if (trade.at < since) break;
    trades.push(trade);
  }
  return trades;
}

export async function joinTournament(ctx, profileId, tournamentId) {
  const hasFills = await ctx.ledger.change(profileId, async (desk) => {
    const { session } = desk.storage;
    stillThere(desk.portfolio(profileId));
    const tournament = await requireTournament(tournamentId, session);
    const joined = await Entry.collection.findOne({ profileId, tournamentId }, { session });
    const tradesInWindow =
      joined || tournament.status !== 'active'
        ? []
        : await tradesSince(profileId, tournament.startAt, session);
    const prices = ctx.market.prices();
    const entry = enter(desk, tournament, profileId, { prices, joined, tradesInWindow });

    // This write numbers the entrants, and conflicts with a start or finish that is under way.
    await Tournament.collection.updateOne(
      { _id: tournamentId },
      { $inc: { entrants: 1 } },
      { session },
    );
    await Entry.collection.insertOne(entry, { session });
    return tradesInWindow.length > 0;
  });
  if (hasFills) await rankSmallTournaments(ctx, [tournamentId]);
  return entryView(await Entry.collection.findOne({ profileId, tournamentId }));
}

export const anonymiseEntries = (profileId, session) =>
  Entry.collection.updateMany({ profileId }, { $unset: { profileId: 1 } }, { session });
