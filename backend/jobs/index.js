import strategies from './strategies.js';
import marketUpkeep from './marketUpkeep.js';

/** The work that the leading engine does besides matching orders. See docs/architecture.md. */
export default [marketUpkeep, strategies];
