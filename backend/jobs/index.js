import copying from './copying.js';
import deletedAccounts from './deletedAccounts.js';
import dividends from './dividends.js';
import strategies from './strategies.js';
import marketUpkeep from './marketUpkeep.js';
import navSnapshots from './navSnapshots.js';
import news from './news.js';
import newMasters from './newMasters.js';
import simulatedMasters from './simulatedMasters.js';
import tournaments from './tournaments.js';

/** The work that the leading engine does besides matching orders. See docs/architecture.md. */
export default [
  marketUpkeep,
  news,
  navSnapshots,
  dividends,
  simulatedMasters,
  newMasters,
  strategies,
  copying,
  deletedAccounts,
  tournaments,
];
