import { Heap } from 'heap-js';

const lowestFirst = (a, b) => a - b;

/** Items filed under whole-number levels, taken out from the lowest level up. */
export class Ladder {
  #levels = new Heap(lowestFirst);
  #itemsAt = new Map();

  get isEmpty() {
    return this.#itemsAt.size === 0;
  }

  add(level, item) {
    const items = this.#itemsAt.get(level);
    if (items) {
      items.push(item);
    } else {
      this.#itemsAt.set(level, [item]);
      this.#levels.push(level);
    }
  }

  /** Removes the first item at `level` that matches. An emptied level leaves the heap lazily. */
  remove(level, matches) {
    const items = this.#itemsAt.get(level);
    const index = items ? items.findIndex(matches) : -1;
    if (index < 0) return;
    items.splice(index, 1);
    if (items.length === 0) this.#itemsAt.delete(level);
  }

  /** Takes out every level up to and including `reach`, and calls `take(items, level)` for each. */
  takeUpTo(reach, take) {
    while (this.#levels.peek() <= reach) {
      const level = this.#levels.pop();
      const items = this.#itemsAt.get(level);
      if (!items) continue;
      this.#itemsAt.delete(level);
      take(items, level);
    }
  }

  /** Pours the ladder with fewer levels into the other, and returns that one. */
  static merge(a, b) {
    const [small, large] = a.#itemsAt.size < b.#itemsAt.size ? [a, b] : [b, a];
    for (const [level, items] of small.#itemsAt) {
      for (const item of items) large.add(level, item);
    }
    return large;
  }
}
