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
    if (!this.#itemsAt.has(level)) {
      this.#itemsAt.set(level, new Set());
      this.#levels.push(level);
    }
    this.#itemsAt.get(level).add(item);
  }

  /** An emptied level leaves the heap lazily. */
  remove(level, item) {
    const items = this.#itemsAt.get(level);
    if (items?.delete(item) && items.size === 0) this.#itemsAt.delete(level);
  }

  /** Takes out every level up to and including `reach`, and calls `take` with each item. */
  takeUpTo(reach, take) {
    while (this.#levels.peek() <= reach) {
      const level = this.#levels.pop();
      const items = this.#itemsAt.get(level) ?? [];
      this.#itemsAt.delete(level);
      for (const item of items) take(item);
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
