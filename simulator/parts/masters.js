import { announceMaster, awaitsAnnouncement, isMaster } from '../../rules/masters/eligibility.js';
import { runBots } from '../bots.js';
import masters from '../handlers/masters.js';
import reports from '../handlers/reports.js';
import { change } from '../world.js';

function announceMasters(world, now) {
  for (const portfolio of world.portfolios.values()) {
    if (awaitsAnnouncement(portfolio) && isMaster(portfolio, now)) {
      change(world, (desk) => announceMaster(desk, portfolio._id));
    }
  }
}

export default {
  open: () => ({
    bots: [],
    lastTurns: new Map(),
    reports: [],
    marketCloses: [],
    marketClosesUntil: null,
    closedRecords: new Map(),
  }),

  handlers: { ...masters, ...reports },

  dayEnd: (world) => world.closedRecords.clear(),

  afterTick(world, { at }) {
    // The stand-in's quotes are fixed, and its Masters stand still with them.
    if (world.config.mode === 'live') runBots(world);
    announceMasters(world, at);
  },
};
