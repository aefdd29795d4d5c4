// Everything that one part of the backend tells the others. A fact says what happened, never who
// should care. Unless noted, its payload is { ids }: the users to whom it happened.

export const FACTS = new Set([
  // The ledger
  'portfolioChanged', // in any way: cash, shares, orders or points
  'orderFilled',
  'restingOrderChanged', // a limit or conditional order was placed, edited or finished
  'portfolioReset',
  'noticeGiven',
  'priceAlertChanged', // set, deleted or raised
  'tasksOwed', // { queues }

  // The market
  'marketStored', // the fields of its document that changed, secret ones too
  'marketMoved', // the market's public state, which this process now holds
  'dayRolled',
  'stepAsked', // { id, move }
  'stepTaken', // { id, at } or { id, refusal }

  // Copying
  'followChanged',
  'followerCountChanged',
  'alertsRaised', // { fill, followerIds, ids, followIds, modes }
  'alertChanged', // copied, skipped, dismissed or read
  'masterPaid',
  'optInChanged',
  'botChanged',

  // Accounts and administration
  'profileChanged',
  'sessionRevoked',
  'suspensionChanged',
  'accountDeleted',
  'strategyChanged', // saved, deleted or run
  'tournamentSaved',
  'pointRulesChanged', // the rules

  // Told by the bus itself, after any gap in which facts may have been lost.
  'factsMissed',
]);
