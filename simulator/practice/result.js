import { sumOf } from '../../rules/lists.js';
import { toBaht } from '../../rules/money.js';

const percentFrom = (from, to) => (to / from - 1) * 100;

/** The user's return and the index's so far, in percent. */
export const scoreOf = ({ stage, start }) => ({
  you: percentFrom(start.nav, stage.situation().nav),
  index: percentFrom(stage.path[0].index, stage.world.market.state.index.last),
});

/**
 * How a finished room went: the user beside each rival and the index, in baht and percent, and a
 * lesson's debrief, which is `{passed, points: [[text, figures]]}`.
 */
export function resultOf({ plan, stage, start, after }) {
  const { path } = stage;
  const [first, last] = [path[0], path.at(-1)];
  const end = stage.situation();
  const names = Object.keys(first.navs);
  const gains = Object.fromEntries(names.map((name) => [name, last.navs[name] - first.navs[name]]));

  function lineOf(name, valueAt) {
    const percents = path.map((point) => percentFrom(valueAt(first), valueAt(point)));
    const gain = name in gains ? toBaht(gains[name]) : null;
    return { name, gain, percent: percents.at(-1), percents };
  }
  const { passed, points } = plan.debrief?.({ start, after, end, gains }) ?? { points: [] };
  return {
    passed,
    points: points.filter(Boolean),
    times: path.map(({ at }) => +at),
    traders: names.map((name) => lineOf(name, ({ navs }) => navs[name])),
    index: lineOf('index', ({ index }) => index),
    fills: end.fills.length,
    fees: toBaht(sumOf(end.fills, ({ fee }) => fee)),
  };
}
