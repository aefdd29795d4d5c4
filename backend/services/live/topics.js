// What an app has to ask for again after each fact. The topics are in rules/live/topics.js.

/** Told to the users whom the fact names. */
export const OWN_TOPICS = {
  portfolioChanged: ['Portfolio', 'Orders', 'Follows', 'Strategies'],
  orderFilled: ['Fills', 'Points', 'Tournaments'],
  portfolioReset: ['Closes', 'Profile', 'Masters', 'Tournaments'],
  noticeGiven: ['Points'],
  priceAlertChanged: ['PriceAlerts'],
  followChanged: ['Follows'],
  followerCountChanged: ['Followers'],
  alertsRaised: ['Follows'],
  alertChanged: ['Follows'],
  masterPaid: ['Points', 'Followers'],
  optInChanged: ['Profile', 'Masters'],
  strategyChanged: ['Strategies'],
  profileChanged: ['Profile'],
  suspensionChanged: ['Profile'],
};

/** These go out at once, and take along whatever else was waiting. */
export const URGENT_FACTS = ['orderFilled', 'noticeGiven', 'portfolioReset'];

/** Told to everyone. */
export const SHARED_TOPICS = {
  dayRolled: ['Closes', 'Drifting', 'Portfolio', 'Profile', 'Points'],
  tournamentSaved: ['Tournaments'],
  pointRulesChanged: ['Tournaments'],
};

/** After these, a user's tokens may no longer be good. */
export const REVOKING_FACTS = ['sessionRevoked', 'accountDeleted'];
