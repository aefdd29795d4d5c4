import { BASIS_POINTS, markGroupOf } from '../../../rules/orders/conditions.js';
import { Ladder } from './Ladder.js';

/**
 * One symbol's trailing stops. Once the price has passed a stop's high-water mark, that stop has
 * the same mark as every younger one for good. So stops are kept in groups that share a mark, a
 * new high only merges groups, and the marks of a million stops are a few numbers to store.
 */
export class TrailingStops {
  // Oldest first, and so highest mark first.
  #groups;

  constructor(marks = []) {
    this.#groups = marks.map((mark) => ({ ...mark, stops: new Ladder() }));
  }

  add(entry, last) {
    const { trail, markFrom } = entry;
    if (!markGroupOf(this.#groups, markFrom)) {
      const youngest = this.#groups.at(-1);
      if (youngest?.high === last) youngest.until = markFrom;
      else this.#groups.push({ until: markFrom, high: last, stops: new Ladder() });
    }
    markGroupOf(this.#groups, markFrom).stops.add(trail, entry);
  }

  remove(entry) {
    markGroupOf(this.#groups, entry.markFrom)?.stops.remove(entry.trail, entry);
  }

  trigger(last, due) {
    this.#raiseMarksTo(last);
    for (const { high, stops } of this.#groups) {
      stops.takeUpTo(Math.floor(((high - last) * BASIS_POINTS) / high), due);
    }
  }

  /** Until this, a mark outlives its stops: one that was triggered may come back edited. */
  dropUnusedMarks() {
    this.#groups = this.#groups.filter(({ stops }) => !stops.isEmpty);
  }

  #raiseMarksTo(last) {
    const firstPassed = this.#groups.findIndex(({ high }) => high <= last);
    if (firstPassed < 0) return;
    const passed = this.#groups.splice(firstPassed);
    const stops = passed.map((group) => group.stops).reduce(Ladder.merge);
    this.#groups.push({ until: passed.at(-1).until, high: last, stops });
  }

  get marks() {
    return this.#groups.map(({ until, high }) => ({ until, high }));
  }
}
