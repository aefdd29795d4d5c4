/** What the server can say has changed. Each is also a tag of the app's queries. */
export const TOPICS = [
  'Portfolio',
  'Orders',
  'Fills',
  'Closes',
  'Follows',
  'Followers',
  'Points',
  'Profile',
  'Strategies',
  'Watchlist',
  'PriceAlerts',
  'Masters',
  'Tournaments',
  'News',
  // All that moves with the market and that the app cannot work out: rankings, candles and the like.
  'Drifting',
];
