// Automatic copies that went well ring no bell. They are counted, and told once a day.

/** Adds the automatic copies that this desk has filled to their owners' counts. */
export function countAutomaticCopies(desk) {
  for (const { orderId, portfolioId, side } of desk.journal.trades) {
    if (!desk.order(orderId).copy?.automatic) continue;
    const portfolio = desk.portfolio(portfolioId);
    portfolio.untoldCopies ??= { buy: 0, sell: 0 };
    portfolio.untoldCopies[side] += 1;
  }
}

export function tellOfCopies(desk, portfolioId) {
  const counts = desk.portfolio(portfolioId)?.untoldCopies;
  if (!counts) return;
  delete desk.touch(portfolioId).untoldCopies;
  const { buy: buys, sell: sells } = counts;
  desk.notify(portfolioId, 'copyDigest', { count: buys + sells, buys, sells });
}

/** `count` is how many came since the Master was last told, and are still following. */
export function tellOfNewFollowers(desk, masterId, count) {
  if (count > 0 && desk.portfolio(masterId)) desk.notify(masterId, 'newFollowers', { count });
}
