import { LESSON_IDS } from '../../../rules/practice/progress.js';
import breakout from './breakout.js';
import crash from './crash.js';
import firstTrade from './firstTrade.js';
import limitOrder from './limitOrder.js';
import luckOrSkill from './luckOrSkill.js';
import resultsAndXd from './resultsAndXd.js';
import stopLoss from './stopLoss.js';
import trailingStop from './trailingStop.js';

const written = [
  breakout,
  crash,
  firstTrade,
  limitOrder,
  luckOrSkill,
  resultsAndXd,
  stopLoss,
  trailingStop,
];

export default LESSON_IDS.map((id) => written.find((lesson) => lesson.id === id));
