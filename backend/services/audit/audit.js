import { checkCopying } from './copyChecks.js';
import { checkPortfolios } from './portfolioChecks.js';
import { checkPrizes } from './prizeChecks.js';

const CHECKS = [checkPortfolios, checkCopying, checkPrizes];

/** Everything that is wrong with the books, in words. An empty list means that they balance. */
export async function audit(onProgress) {
  const problems = [];
  for (const check of CHECKS) problems.push(await check(onProgress));
  return problems.flat();
}
