import { planTournament } from '../rules/tournaments/schedule.js';
import { addBots } from './bots.js';

/** The simulated Masters with their records, and this week's tournament. */
export function addDemo(world) {
  addBots(world);
  const weekly = planTournament({ metric: 'nav', period: 'weekly' }, world.market.now());
  world.tournaments.push({ _id: world.newId(), entrants: 0, ...weekly });
}
