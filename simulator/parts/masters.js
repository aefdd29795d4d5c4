import { createRanking } from '../../backend/services/masters/ranking.js';
import handlers from '../handlers/masters.js';
import { masterCandidates } from '../navs.js';

export default {
  open: (world) => ({ bots: [], ranking: createRanking(world, () => masterCandidates(world)) }),
  handlers,
};
