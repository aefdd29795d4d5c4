const NO_TOTALS = { copies: 0, points: 0, cash: 0, shares: {} };

/**
 * Pays a Master for the copies in one of the journal's `copyCredits`. Returns the totals of all
 * their Followers with it added, whose profit is `cash` plus the value of `shares`.
 */
export function payMaster(desk, masterId, credit, totals = NO_TOTALS) {
  const pointsBefore = desk.portfolio(masterId).points;
  desk.awardCopyPoints(masterId, credit.copies);

  const shares = { ...totals.shares };
  for (const [symbol, qty] of Object.entries(credit.shares)) {
    shares[symbol] = (shares[symbol] ?? 0) + qty;
  }
  return {
    copies: totals.copies + credit.copies,
    points: totals.points + desk.portfolio(masterId).points - pointsBefore,
    cash: totals.cash + credit.cash,
    shares,
  };
}
