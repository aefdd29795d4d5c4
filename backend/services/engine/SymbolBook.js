import { Ladder } from './Ladder.js';
import { TrailingStops } from './TrailingStops.js';

/**
 * One symbol's unfilled orders for one day, filed by what they wait for, so that a tick costs
 * what it triggers and not what is waiting.
 *
 * - An order with alternatives is filed under each, and so may be named again once it has filled.
 * - An order that needs both waits for its volume first. Day volume only rises, so from then on
 *   it waits for its price alone.
 */
export class SymbolBook {
  #rising = new Ladder();
  // Filed under the negated price, so that the highest is reached first.
  #falling = new Ladder();
  #volume = new Ladder();

  constructor(marks) {
    this.trailing = new TrailingStops(marks);
  }

  add(entry, last) {
    if (entry.trail) this.trailing.add(entry, last);
    if (entry.volume != null) this.#volume.add(entry.volume, entry);
    if (!entry.needsBoth) this.#fileByPrice(entry);
  }

  remove(entry) {
    if (entry.trail) this.trailing.remove(entry);
    if (entry.volume != null) this.#volume.remove(entry.volume, entry);
    if (entry.atLeast != null) this.#rising.remove(entry.atLeast, entry);
    if (entry.atMost != null) this.#falling.remove(-entry.atMost, entry);
  }

  /** Moves the entries that this quote triggers into `due`. */
  trigger({ last, volume }, due) {
    for (const entry of this.#volume.takeUpTo(volume, [])) {
      if (entry.needsBoth) this.#fileByPrice(entry);
      else due.push(entry);
    }
    this.#rising.takeUpTo(last, due);
    this.#falling.takeUpTo(-last, due);
    this.trailing.trigger(last, due);
  }

  #fileByPrice(entry) {
    if (entry.atLeast != null) this.#rising.add(entry.atLeast, entry);
    if (entry.atMost != null) this.#falling.add(-entry.atMost, entry);
  }
}
