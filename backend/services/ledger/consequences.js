// What a change owes to others, and which processes must hear of it.

function oweFillsToFollowers(unit) {
  const fillsByMaster = new Map();
  for (const trade of unit.journal.trades) {
    if (!unit.portfolio(trade.portfolioId).followed) continue;
    if (!fillsByMaster.has(trade.portfolioId)) fillsByMaster.set(trade.portfolioId, []);
    const { copy = null } = unit.order(trade.orderId);
    fillsByMaster.get(trade.portfolioId).push({ ...trade, copy });
  }
  for (const [masterId, fills] of fillsByMaster) {
    unit.owe('masterFills', `master:${masterId}`, { masterId, fills });
  }
}

// Paid afterwards: if every lane wrote to the Master's portfolio, they would all wait on it.
function oweCreditsToMasters(unit) {
  for (const [masterId, credit] of unit.journal.copyCredits) {
    unit.owe('copyCredit', `credit:${masterId}`, { masterId, ...credit });
  }
}

function announce(unit, topic, ids) {
  if (ids.length > 0) unit.publish(topic, { ids: [...new Set(ids)] });
}

export function recordConsequences(unit) {
  const { newOrders, changedOrders, trades, resets, notices } = unit.journal;
  const ownersOf = (items) => items.map((item) => item.portfolioId);
  const resting = [...newOrders, ...changedOrders.keys()].filter(({ type }) => type !== 'market');

  oweFillsToFollowers(unit);
  oweCreditsToMasters(unit);
  announce(
    unit,
    'feed',
    notices.map((notice) => notice.profileId),
  );
  announce(
    unit,
    'masterOrders',
    ownersOf(resting).filter((id) => unit.portfolio(id).followed),
  );
  announce(
    unit,
    'portfolios',
    ownersOf([...trades, ...resets]).filter((id) => unit.portfolio(id).optedIn),
  );
}
