import { Thresholds } from './Thresholds.js';
import { TrailingStops } from './TrailingStops.js';

const NO_BOUNDS = { atLeast: 0, atMost: 0, volume: 0 };

const countThresholds = ({ atLeast, atMost, volume }) =>
  (atLeast != null) + (atMost != null) + (volume != null);

/**
 * One symbol's unfilled orders for one day, filed by what they wait for, so that a tick costs
 * what it triggers and not what is waiting.
 *
 * - An order with one threshold is filed as its bare ref, which a tick never has to look at.
 * - An order with alternatives is filed under each, and the first to be reached spends it.
 * - An order that needs both waits for its volume first. Day volume only rises, so from then on
 *   it has one threshold, its price.
 */
export class SymbolBook {
  #simple = new Thresholds();
  #compound = new Thresholds();
  // Most quotes stay inside these bounds, and so cost three comparisons.
  #quiet = NO_BOUNDS;

  constructor(marks) {
    this.trailing = new TrailingStops(marks);
  }

  add(entry, last) {
    const { ref, atLeast, atMost, volume } = entry;
    this.#quiet = NO_BOUNDS;
    if (entry.trail) this.trailing.add(entry, last);
    else if (entry.needsBoth) this.#compound.add({ volume }, { ref, price: { atLeast, atMost } });
    else if (countThresholds(entry) > 1) this.#compound.add(entry, { ref, spent: false });
    else this.#simple.add(entry, ref);
  }

  remove(entry) {
    this.#quiet = NO_BOUNDS;
    if (entry.trail) this.trailing.remove(entry);
    this.#simple.remove(entry, (ref) => ref === entry.ref);
    this.#compound.remove(entry, ({ ref }) => ref === entry.ref);
  }

  /** Moves the refs of the orders that this quote triggers into `due`. */
  trigger(quote, due) {
    const { atLeast, atMost, volume } = this.#quiet;
    if (quote.last < atLeast && quote.last > atMost && quote.volume < volume) return;

    for (const order of this.#compound.take(quote, [])) {
      if (order.price) this.#simple.add(order.price, order.ref);
      else if (!order.spent) due.push(order.ref);
      order.spent = true;
    }
    this.#simple.take(quote, due);
    this.trailing.trigger(quote.last, due);
    this.#quiet = this.#boundsAround(quote.last);
  }

  #boundsAround(last) {
    const [simple, compound] = [this.#simple.nearest, this.#compound.nearest];
    // Any move at all may raise a trailing stop's mark or reach it.
    const leeway = this.trailing.isEmpty ? Infinity : 1;
    return {
      atLeast: Math.min(simple.atLeast, compound.atLeast, last + leeway),
      atMost: Math.max(simple.atMost, compound.atMost, last - leeway),
      volume: Math.min(simple.volume, compound.volume),
    };
  }
}
