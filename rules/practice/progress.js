/** The lessons, in the order that they are offered. Each is a file in simulator/practice/lessons/. */
export const LESSON_IDS = [
  'first-trade',
  'limit-order',
  'stop-loss',
  'trailing-stop',
  'breakout',
  'results-and-xd',
  'crash',
  'luck-or-skill',
];

/** What is kept of a lesson: 'tried' or 'passed'. A pass is never lost by playing again. */
export const markAfter = (earlier, passed) => (passed || earlier === 'passed' ? 'passed' : 'tried');
