import { Heap } from 'heap-js';

const lowestFirst = (a, b) => a - b;

/** Items filed under whole-number levels, taken out from the lowest level up. */
export class Ladder {
  #levels = new Heap(lowestFirst);
  #itemsAt = new Map();
  /** No item is filed under a lower level than this. */
  lowest = Infinity;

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
      this.lowest = Math.min(this.lowest, level);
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

  /** Moves the items of every level up to and including `reach` into `reached`. */
  takeUpTo(reach, reached) {
    while (this.lowest <= reach) {
      const level = this.#levels.pop();
      for (const item of this.#itemsAt.get(level) ?? []) reached.push(item);
      this.#itemsAt.delete(level);
      this.lowest = this.#levels.peek() ?? Infinity;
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
