import { randomInt } from 'node:crypto';
import { LRUCache } from 'lru-cache';
import { createBoard } from '../../../rules/masters/board.js';
import { createCandidates } from './candidates.js';

const PAGES_KEPT = 200;
const ORDERS_KEPT = 300;
// While the market is closed nothing ticks, yet time alone makes a Master, or an inactive one.
const BOARD_LIFE = 1000;

const memoizing = (max) =>
  new LRUCache({ max, memoMethod: (key, stale, { context }) => context() });

/** The ranking, kept in memory and worked out again at most once for each tick or change. */
export function createRanking(ctx) {
  const { market } = ctx;
  const currentCandidates = createCandidates(ctx);
  const [pages, orders] = [memoizing(PAGES_KEPT), memoizing(ORDERS_KEPT)];
  const keepOrder = (key, rank) => orders.memo(key, { context: rank });
  let kept = {};

  async function currentBoard() {
    const [candidates, closes] = await Promise.all([currentCandidates(), ctx.dailyCloses()]);
    const { state } = market;
    const now = performance.now();
    if (kept.candidates !== candidates || kept.state !== state || now >= kept.until) {
      const edition = randomInt(2 ** 40);
      const board = createBoard({ candidates, closes, market, edition, keepOrder });
      kept = { board, edition, candidates, state, until: now + BOARD_LIFE };
    }
    return kept;
  }

  return {
    /** A page as ready JSON, the same for every reader of one language. */
    async page(query, locale) {
      const { board, edition } = await currentBoard();
      const render = () => Buffer.from(JSON.stringify(board.page(query, locale)));
      return pages.memo(JSON.stringify([edition, query, locale]), { context: render });
    },

    placeOf: async (id, query) => (await currentBoard()).board.placeOf(id, query),
  };
}
