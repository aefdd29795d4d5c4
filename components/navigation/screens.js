// Every screen of a signed-in user, with its web address. Each is loaded on first use.

// prettier-ignore
export const TABS = [
  { name: 'Market', path: 'market', icon: 'chart-line', load: () => import('../../screens/MarketScreen') },
  { name: 'Masters', path: 'masters', icon: 'crown', load: () => import('../../screens/HomeScreen') },
  { name: 'Home', path: '', icon: 'home', load: () => import('../../screens/HomeScreen') },
  { name: 'Tournaments', path: 'tournaments', icon: 'trophy', load: () => import('../../screens/HomeScreen') },
  { name: 'Profile', path: 'profile', icon: 'account-circle', load: () => import('../../screens/ProfileScreen') },
];

// `admin: true` keeps a screen from everyone else.
// prettier-ignore
export const PUSHED = [
  { name: 'TickerDetail', path: 'ticker/:symbol', load: () => import('../../screens/TickerDetailScreen') },
  { name: 'OrderTicket', path: 'ticket/:symbol', load: () => import('../../screens/OrderTicketScreen') },
  { name: 'Orders', path: 'orders', load: () => import('../../screens/OrdersScreen') },
  { name: 'OrderDetail', path: 'orders/:id', load: () => import('../../screens/OrderDetailScreen') },
  { name: 'Strategies', path: 'strategies', load: () => import('../../screens/StrategiesScreen') },
  { name: 'StrategyEditor', path: 'strategy/:id?', load: () => import('../../screens/StrategyEditorScreen') },
];
