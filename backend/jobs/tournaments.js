import { nextStageAt, runDueStages } from '../services/tournaments/stages.js';
import { rankAllTournaments } from '../services/tournaments/standings.js';
import { keepWeeklyTournament } from '../services/tournaments/weekly.js';

// The live market reranks every few seconds, and less often where that would take over a twentieth
// of the engine's time. The scripted one reranks at every step.
const SHORTEST_REST_MS = 3000;
const REST_PER_WORK = 20;

let dueAt;
let restUntil;
let stopListening;

export default {
  name: 'Tournaments',

  async start(ctx) {
    dueAt = 0;
    restUntil = 0;
    stopListening = ctx.bus.on(['tournamentSaved', 'factsMissed'], () => (dueAt = 0));
    await keepWeeklyTournament(ctx, ctx.market.now());
  },

  stop: () => stopListening?.(),

  async beforeTick(ctx, at) {
    if (at < dueAt) return;
    // Cleared first, so that an admin's change made meanwhile is not forgotten.
    dueAt = Infinity;
    await runDueStages(ctx, at);
    const nextAt = Math.min(await keepWeeklyTournament(ctx, at), await nextStageAt());
    dueAt = Math.min(dueAt, nextAt);
  },

  async afterTick(ctx) {
    const began = performance.now();
    if (ctx.config.marketMode === 'live' && began < restUntil) return;
    await rankAllTournaments(ctx);
    restUntil = began + Math.max(SHORTEST_REST_MS, REST_PER_WORK * (performance.now() - began));
  },
};
