// The daily deviation of NAV, in percent, at which scores 2 to 10 begin. The whole index fully
// held scores 5 or 6, and one volatile share 9 or 10.
const SCORE_STEPS = [0.2, 0.4, 0.6, 0.8, 1, 1.25, 1.5, 2, 2.5];

export const RISK_LEVELS = ['low', 'medium', 'high'];

/** 1 (barely moves) to 10 (swings hard), from the deviation of daily returns. */
export const riskScore = (swing) => 1 + SCORE_STEPS.filter((step) => swing * 100 >= step).length;

export function riskLevel(score) {
  if (score <= 3) return 'low';
  return score <= 6 ? 'medium' : 'high';
}
