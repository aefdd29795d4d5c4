import { BOARD_LOT, roundDownToLots } from '../fees.js';
import { priceBand, stepPrice } from '../tickTable.js';

const LEVELS = 5;

// A price keeps its weight as the book slides past it, and round prices draw more orders.
const weightOf = (price) => 8 + ((price * 7919) % 11) + (price % 25 === 0 ? 8 : 0);

function pricesFrom(best, direction, { floor, ceiling }) {
  const prices = [best];
  while (prices.length < LEVELS) prices.push(stepPrice(prices[prices.length - 1], direction));
  const allowed = (price) => price >= floor && price <= ceiling;
  // A scripted price may lie outside the day's band, and still needs a book.
  return [...new Set(allowed(best) ? prices.filter(allowed) : prices)];
}

function spread(total, prices) {
  if (total === 0) return [];
  const weights = prices.reduce((sum, price) => sum + weightOf(price), 0);
  const round = total >= 20 * BOARD_LOT ? roundDownToLots : Math.floor;
  const levels = prices.map((price) => ({
    price,
    volume: round((total * weightOf(price)) / weights),
  }));
  levels[0].volume += total - levels.reduce((sum, level) => sum + level.volume, 0);
  return levels;
}

/** Up to five levels a side, best first, that sum to the quote's `bidVol` and `offerVol`. */
export function depthOf({ last, bid = last, prevClose, bidVol, offerVol }) {
  const band = priceBand(prevClose);
  return {
    bids: spread(bidVol, pricesFrom(bid, -1, band)),
    offers: spread(offerVol, pricesFrom(stepPrice(bid, 1), 1, band)),
  };
}
