// What a change owes to others, and the facts that it tells.

function oweFillsToFollowers(desk) {
  for (const trade of desk.journal.trades) {
    const { _id: masterId, followed } = desk.portfolio(trade.portfolioId);
    if (!followed) continue;
    const fills = [{ ...trade, copy: desk.order(trade.orderId).copy ?? null }];
    desk.storage.owe('masterFills', `master:${masterId}`, { masterId, fills });
  }
}

// Paid afterwards: if every lane wrote to the Master's portfolio, they would all wait on it.
function oweCreditsToMasters(desk) {
  for (const [masterId, credit] of desk.journal.copyCredits) {
    desk.storage.owe('copyCredit', `credit:${masterId}`, { masterId, ...credit });
  }
}

function tellFacts({ journal, storage }) {
  const { portfolios, newOrders, changedOrders, trades, resets, notices } = journal;
  const ownersOf = (items) => items.map((item) => item.portfolioId);
  const resting = [...newOrders, ...changedOrders.keys()].filter(({ type }) => type !== 'market');
  const usersByFact = {
    portfolioChanged: [...portfolios].map(({ _id }) => _id),
    orderFilled: ownersOf(trades),
    restingOrderChanged: ownersOf(resting),
    portfolioReset: ownersOf(resets),
    noticeGiven: notices.map((notice) => notice.profileId),
  };
  for (const [fact, ids] of Object.entries(usersByFact)) {
    if (ids.length > 0) storage.publish(fact, { ids: [...new Set(ids)] });
  }
}

export function recordConsequences(desk) {
  oweFillsToFollowers(desk);
  oweCreditsToMasters(desk);
  tellFacts(desk);
}
