// Every screen of a signed-in user, with its web address. laterScreens.js has their code.

export const TABS = [
  { name: 'Market', path: 'market', icon: 'chart-line' },
  { name: 'Masters', path: 'masters', icon: 'crown' },
  { name: 'Home', path: '', icon: 'home' },
  { name: 'Tournaments', path: 'tournaments', icon: 'trophy' },
  { name: 'Profile', path: 'profile', icon: 'account-circle' },
];

// `admin: true` keeps a screen from everyone else.
export const PUSHED = [
  { name: 'MasterProfile', path: 'masters/:id' },
  { name: 'CompareMasters', path: 'compare' },
  { name: 'TickerDetail', path: 'ticker/:symbol' },
  { name: 'News', path: 'news' },
  { name: 'RealBroker', path: 'real-broker' },
  { name: 'Chart', path: 'chart/:symbol' },
  { name: 'OrderTicket', path: 'ticket/:symbol' },
  { name: 'Orders', path: 'orders' },
  { name: 'OrderDetail', path: 'orders/:id' },
  { name: 'Performance', path: 'performance' },
  { name: 'PriceAlerts', path: 'price-alerts' },
  { name: 'NewPriceAlert', path: 'price-alerts/:symbol' },
  { name: 'Alerts', path: 'alerts' },
  { name: 'Follows', path: 'follows' },
  { name: 'FollowDetail', path: 'follows/:id' },
  { name: 'Followers', path: 'followers' },
  { name: 'Strategies', path: 'strategies' },
  { name: 'StrategyEditor', path: 'strategy/:id?' },
  { name: 'TournamentDetail', path: 'tournaments/:id' },
  { name: 'Points', path: 'points' },
  { name: 'Practice', path: 'practice' },
  { name: 'PracticeRoom', path: 'practice/:room' },
  { name: 'Admin', path: 'admin', admin: true },
  { name: 'AdminTournaments', path: 'admin/tournaments', admin: true },
  { name: 'AdminTournament', path: 'admin/tournament/:id?', admin: true },
  { name: 'AdminPointRules', path: 'admin/points', admin: true },
  { name: 'AdminUsers', path: 'admin/users', admin: true },
  { name: 'AdminMasters', path: 'admin/masters', admin: true },
  { name: 'AdminReports', path: 'admin/reports', admin: true },
  { name: 'AdminLog', path: 'admin/log', admin: true },
];
