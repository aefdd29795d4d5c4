import { announceMaster, awaitsAnnouncement, isMaster } from '../../rules/masters/eligibility.js';
import { Portfolio } from '../models/Portfolio.js';

const DECIDED_BY = [
  'optedIn',
  'suspended',
  'resetAt',
  'epoch',
  'announcedEpoch',
  'stats.closingTrades',
];
const projection = Object.fromEntries(DECIDED_BY.map((field) => [field, 1]));

// Those who have opted in and are yet to be told. A tick reads only the ones that have changed.
const waiting = new Map();
let outdated;
let stopListening = [];

async function refresh() {
  const { all, ids } = outdated;
  if (!all && ids.size === 0) return;
  outdated = { ids: new Set(), loading: true };
  try {
    const filter = all ? { optedIn: true } : { _id: { $in: [...ids] } };
    const portfolios = await Portfolio.collection.find(filter, { projection }).toArray();
    for (const id of all ? waiting.keys() : ids) waiting.delete(id);
    for (const one of portfolios.filter(awaitsAnnouncement)) waiting.set(one._id, one);
  } catch (error) {
    outdated.all = true;
    throw error;
  } finally {
    outdated.loading = false;
  }
}

export default {
  name: 'New Masters',

  start({ bus }) {
    outdated = { all: true, ids: new Set() };
    const mark = (ids) => ids.forEach((id) => outdated.ids.add(id));
    stopListening = [
      bus.on(['optInChanged', 'portfolioReset', 'suspensionChanged'], ({ ids }) => mark(ids)),
      bus.on('orderFilled', ({ ids }) =>
        mark(ids.filter((id) => outdated.loading || waiting.has(id))),
      ),
      bus.on('factsMissed', () => (outdated.all = true)),
    ];
  },

  async afterTick({ ledger, market }) {
    await refresh();
    const now = market.now();
    for (const [id, portfolio] of waiting) {
      if (!isMaster(portfolio, now)) continue;
      await ledger.change(id, (desk) => announceMaster(desk, id));
      outdated.ids.add(id);
    }
  },

  stop: () => stopListening.forEach((stop) => stop()),
};
