import { nextStageAt, runDueStages } from '../services/tournaments/stages.js';
import { rankAllTournaments } from '../services/tournaments/standings.js';
import { keepWeeklyTournament } from '../services/tournaments/weekly.js';

// The live market reranks every few seconds, and less often where that would take over a twentieth
// of the engine's time. The scripted one reranks at every step.
const SHORTEST_REST_MS = 3000;
const REST_PER_WORK = 20;

let dueAt;
let restUntil;
let listeners = [];

export default {
  name: 'Tournaments',

  async start(engine) {
    dueAt = 0;
    restUntil = 0;
    listeners = ['tournaments', 'resync'].map((topic) => engine.bus.on(topic, () => (dueAt = 0)));
    await keepWeeklyTournament(engine, engine.market.now());
  },

  stop: () => listeners.forEach((stopListening) => stopListening()),

  async beforeTick(engine, at) {
    if (at < dueAt) return;
    // Cleared first, so that an admin's change made meanwhile is not forgotten.
    dueAt = Infinity;
    await runDueStages(engine, at);
    const nextAt = Math.min(await keepWeeklyTournament(engine, at), await nextStageAt());
    dueAt = Math.min(dueAt, nextAt);
  },

  async afterTick(engine) {
    const began = performance.now();
    if (engine.config.marketMode === 'live' && began < restUntil) return;
    await rankAllTournaments(engine);
    restUntil = began + Math.max(SHORTEST_REST_MS, REST_PER_WORK * (performance.now() - began));
  },
};
