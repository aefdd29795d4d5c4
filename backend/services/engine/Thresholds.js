import { Ladder } from './Ladder.js';

/** Items filed under each threshold of a trigger: a price to rise or fall to, or a day volume. */
export class Thresholds {
  #rising = new Ladder();
  // Filed under the negated price, so that the highest is reached first.
  #falling = new Ladder();
  #volume = new Ladder();

  add({ atLeast, atMost, volume }, item) {
    if (atLeast != null) this.#rising.add(atLeast, item);
    if (atMost != null) this.#falling.add(-atMost, item);
    if (volume != null) this.#volume.add(volume, item);
  }

  remove({ atLeast, atMost, volume }, matches) {
    this.#rising.remove(atLeast, matches);
    this.#falling.remove(-atMost, matches);
    this.#volume.remove(volume, matches);
  }

  /** The nearest threshold of each kind. */
  get nearest() {
    return {
      atLeast: this.#rising.lowest,
      atMost: -this.#falling.lowest,
      volume: this.#volume.lowest,
    };
  }

  /** Moves the items whose threshold this quote reaches into `reached`, which it returns. */
  take({ last, volume }, reached) {
    this.#volume.takeUpTo(volume, reached);
    this.#rising.takeUpTo(last, reached);
    this.#falling.takeUpTo(-last, reached);
    return reached;
  }
}
