import { checkPortfolios } from './portfolioChecks.js';

const CHECKS = [checkPortfolios];

/** Everything that is wrong with the books, in words. An empty list means that they balance. */
export async function audit() {
  const problems = [];
  for (const check of CHECKS) problems.push(await check());
  return problems.flat();
}
