import { Thresholds } from './Thresholds.js';
import { TrailingStops } from './TrailingStops.js';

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

  constructor(marks) {
    this.trailing = new TrailingStops(marks);
  }

  add(entry, last) {
    const { ref, atLeast, atMost, volume } = entry;
    if (entry.trail) this.trailing.add(entry, last);
    else if (entry.needsBoth) this.#compound.add({ volume }, { ref, price: { atLeast, atMost } });
    else if (countThresholds(entry) > 1) this.#compound.add(entry, { ref, spent: false });
    else this.#simple.add(entry, ref);
  }

  remove(entry) {
    if (entry.trail) this.trailing.remove(entry);
    this.#simple.remove(entry, (ref) => ref === entry.ref);
    this.#compound.remove(entry, ({ ref }) => ref === entry.ref);
  }

  /** Moves the refs of the orders that this quote triggers into `due`. */
  trigger(quote, due) {
    for (const order of this.#compound.take(quote, [])) {
      if (order.price) this.#simple.add(order.price, order.ref);
      else if (!order.spent) due.push(order.ref);
      order.spent = true;
    }
    this.#simple.take(quote, due);
    this.trailing.trigger(quote.last, due);
  }
}
