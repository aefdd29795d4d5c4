import { Heap } from 'heap-js';

const lowestFirst = (a, b) => a - b;

/** Book entries filed under whole-number levels, taken out from the lowest level up. */
export class Ladder {
  #levels = new Heap(lowestFirst);
  #entriesAt = new Map();

  get isEmpty() {
    return this.#entriesAt.size === 0;
  }

  /** Of two revisions of an order, a level keeps the later. */
  add(level, entry) {
    if (!this.#entriesAt.has(level)) {
      this.#entriesAt.set(level, new Map());
      this.#levels.push(level);
    }
    const entries = this.#entriesAt.get(level);
    if (!(entries.get(entry.id)?.revision > entry.revision)) entries.set(entry.id, entry);
  }

  /** Leaves a later revision. An emptied level leaves the heap lazily. */
  remove(level, { id, revision }) {
    const entries = this.#entriesAt.get(level);
    if (entries?.get(id)?.revision <= revision) entries.delete(id);
    if (entries?.size === 0) this.#entriesAt.delete(level);
  }

  /** Moves the entries of every level up to and including `reach` into `taken`, and returns that. */
  takeUpTo(reach, taken) {
    while (this.#levels.length > 0 && this.#levels.peek() <= reach) {
      const level = this.#levels.pop();
      for (const entry of this.#entriesAt.get(level)?.values() ?? []) taken.push(entry);
      this.#entriesAt.delete(level);
    }
    return taken;
  }

  /** Pours the ladder with fewer levels into the other, and returns that one. */
  static merge(a, b) {
    const [small, large] = a.#entriesAt.size < b.#entriesAt.size ? [a, b] : [b, a];
    for (const [level, entries] of small.#entriesAt) {
      entries.forEach((entry) => large.add(level, entry));
    }
    return large;
  }
}
