import { Ladder } from './Ladder.js';
import { TrailingStops } from './TrailingStops.js';

const refOfItem = (item) => (typeof item === 'string' ? item : item.ref);

/**
 * One symbol's unfilled orders for one day, filed by what they wait for, so that a tick costs
 * what it triggers and not what is waiting.
 *
 * - An order with one threshold is filed as its bare ref.
 * - An order with alternatives is filed under each, and the first to be reached spends it.
 * - An order that needs both waits for its volume first. Day volume only rises, so from then on
 *   it is an ordinary price order.
 */
export class SymbolBook {
  #rising = new Ladder();
  // Filed under the negated price, so that the highest is reached first.
  #falling = new Ladder();
  #volume = new Ladder();
  #trailing;

  constructor(marks) {
    this.#trailing = new TrailingStops(marks);
  }

  #placesOf({ atLeast, atMost, volume }) {
    const places = [];
    if (atLeast != null) places.push([this.#rising, atLeast]);
    if (atMost != null) places.push([this.#falling, -atMost]);
    if (volume != null) places.push([this.#volume, volume]);
    return places;
  }

  add(entry, last) {
    const { ref, atLeast, atMost } = entry;
    if (entry.trail) {
      this.#trailing.add(entry, last);
    } else if (entry.needsBoth) {
      this.#volume.add(entry.volume, { ref, next: { ref, atLeast, atMost } });
    } else {
      const places = this.#placesOf(entry);
      const item = places.length === 1 ? ref : { ref, spent: false };
      for (const [ladder, level] of places) ladder.add(level, item);
    }
  }

  remove(entry) {
    if (entry.trail) this.#trailing.remove(entry);
    for (const [ladder, level] of this.#placesOf(entry)) {
      ladder.remove(level, (item) => refOfItem(item) === entry.ref);
    }
  }

  /** Moves the refs of the orders that this quote triggers into `due`. */
  trigger({ last, volume }, due) {
    const take = (items) => {
      for (const item of items) {
        if (typeof item === 'string') {
          due.push(item);
        } else if (item.next) {
          this.add(item.next);
        } else if (!item.spent) {
          item.spent = true;
          due.push(item.ref);
        }
      }
    };
    this.#volume.takeUpTo(volume, take);
    this.#rising.takeUpTo(last, take);
    this.#falling.takeUpTo(-last, take);
    this.#trailing.trigger(last, take);
  }

  get marks() {
    return this.#trailing.marks;
  }
}
