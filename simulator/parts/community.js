// Tournaments, strategies and the admin's tools: the stand-in has them, and a practice room does not.

import { keepTallies } from '../../rules/tournaments/tallies.js';
import admin from '../handlers/admin.js';
import strategies from '../handlers/strategies.js';
import tournaments from '../handlers/tournaments.js';
import { runTournaments } from '../tournaments.js';

export default {
  open: () => ({ tournaments: [], entries: [], strategies: [], actions: [] }),
  handlers: { ...admin, ...strategies, ...tournaments },
  afterChange: (world, desk) => keepTallies(desk),
  beforeTick: runTournaments,
};
