import { planTournament, reviseTournament } from '../../../rules/tournaments/schedule.js';
import { tournamentName } from '../../../rules/views/tournaments.js';
import { Tournament } from '../../models/Tournament.js';
import { requireTournament } from '../tournaments/tournaments.js';
import { translatorFor } from '../translate.js';
import { recordAction } from './actionLog.js';

const saveAndLog = (ctx, admin, action, save) =>
  ctx.bus.transaction(async (session, publish) => {
    const tournament = await save(session, ctx.market.now());
    const name = tournamentName(tournament, translatorFor(admin.locale));
    await recordAction(
      ctx,
      admin,
      action,
      { details: { tournamentId: tournament._id, name } },
      session,
    );
    publish('tournamentSaved');
    return tournament;
  });

export const createTournament = (ctx, admin, draft) =>
  saveAndLog(ctx, admin, 'tournamentCreated', async (session, now) => {
    const [tournament] = await Tournament.create([planTournament(draft, now)], { session });
    return tournament.toObject();
  });

export const editTournament = (ctx, admin, id, changes) =>
  saveAndLog(ctx, admin, 'tournamentEdited', async (session, now) => {
    const fields = reviseTournament(await requireTournament(id, session), changes, now);
    return Tournament.findByIdAndUpdate(id, fields, { session, returnDocument: 'after' }).lean();
  });
