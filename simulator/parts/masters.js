import handlers from '../handlers/masters.js';

export default {
  open: () => ({ bots: [], keptToday: new Map() }),
  handlers,
  dayEnd: (world) => world.keptToday.clear(),
};
