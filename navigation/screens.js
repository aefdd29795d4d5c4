// Every screen of a signed-in user, with its web address. Each is loaded on first use.

// prettier-ignore
export const TABS = [
  { name: 'Market', path: 'market', icon: 'chart-line', load: () => import('../screens/MarketScreen') },
  { name: 'Masters', path: 'masters', icon: 'crown', load: () => import('../screens/MastersScreen') },
  { name: 'Home', path: '', icon: 'home', load: () => import('../screens/HomeScreen') },
  { name: 'Tournaments', path: 'tournaments', icon: 'trophy', load: () => import('../screens/TournamentsScreen') },
  { name: 'Profile', path: 'profile', icon: 'account-circle', load: () => import('../screens/ProfileScreen') },
];

// `admin: true` keeps a screen from everyone else.
// prettier-ignore
export const PUSHED = [
  { name: 'MasterProfile', path: 'masters/:id', load: () => import('../screens/MasterProfileScreen') },
  { name: 'TickerDetail', path: 'ticker/:symbol', load: () => import('../screens/TickerDetailScreen') },
  { name: 'OrderTicket', path: 'ticket/:symbol', load: () => import('../screens/OrderTicketScreen') },
  { name: 'Orders', path: 'orders', load: () => import('../screens/OrdersScreen') },
  { name: 'OrderDetail', path: 'orders/:id', load: () => import('../screens/OrderDetailScreen') },
  { name: 'Alerts', path: 'alerts', load: () => import('../screens/AlertsScreen') },
  { name: 'Follows', path: 'follows', load: () => import('../screens/FollowsScreen') },
  { name: 'FollowDetail', path: 'follows/:id', load: () => import('../screens/FollowDetailScreen') },
  { name: 'Followers', path: 'followers', load: () => import('../screens/FollowersScreen') },
  { name: 'Strategies', path: 'strategies', load: () => import('../screens/StrategiesScreen') },
  { name: 'StrategyEditor', path: 'strategy/:id?', load: () => import('../screens/StrategyEditorScreen') },
  { name: 'TournamentDetail', path: 'tournaments/:id', load: () => import('../screens/TournamentDetailScreen') },
  { name: 'Points', path: 'points', load: () => import('../screens/PointsScreen') },
  { name: 'Admin', path: 'admin', admin: true, load: () => import('../screens/admin/AdminScreen') },
  { name: 'AdminTournaments', path: 'admin/tournaments', admin: true, load: () => import('../screens/admin/AdminTournamentsScreen') },
  { name: 'AdminTournament', path: 'admin/tournament/:id?', admin: true, load: () => import('../screens/admin/AdminTournamentScreen') },
  { name: 'AdminPointRules', path: 'admin/points', admin: true, load: () => import('../screens/admin/AdminPointRulesScreen') },
  { name: 'AdminUsers', path: 'admin/users', admin: true, load: () => import('../screens/admin/AdminUsersScreen') },
  { name: 'AdminMasters', path: 'admin/masters', admin: true, load: () => import('../screens/admin/AdminMastersScreen') },
  { name: 'AdminLog', path: 'admin/log', admin: true, load: () => import('../screens/admin/AdminLogScreen') },
];
