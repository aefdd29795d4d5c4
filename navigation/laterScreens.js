// Every screen but Home, fetched as one part once the first screen is up. Split further, Expo's web
// build would move all that two parts share into the first screen's download.

import '../services/laterTexts';

export { default as Market } from '../screens/MarketScreen';
export { default as Masters } from '../screens/MastersScreen';
export { default as Tournaments } from '../screens/TournamentsScreen';
export { default as Profile } from '../screens/ProfileScreen';
export { default as CompareMasters } from '../screens/CompareMastersScreen';
export { default as MasterProfile } from '../screens/MasterProfileScreen';
export { default as TickerDetail } from '../screens/TickerDetailScreen';
export { default as News } from '../screens/NewsScreen';
export { default as RealBroker } from '../screens/RealBrokerScreen';
export { default as Chart } from '../screens/ChartScreen';
export { default as OrderTicket } from '../screens/OrderTicketScreen';
export { default as Orders } from '../screens/OrdersScreen';
export { default as OrderDetail } from '../screens/OrderDetailScreen';
export { default as Performance } from '../screens/PerformanceScreen';
export { default as PriceAlerts } from '../screens/PriceAlertsScreen';
export { default as NewPriceAlert } from '../screens/NewPriceAlertScreen';
export { default as Alerts } from '../screens/AlertsScreen';
export { default as Follows } from '../screens/FollowsScreen';
export { default as FollowDetail } from '../screens/FollowDetailScreen';
export { default as Followers } from '../screens/FollowersScreen';
export { default as Strategies } from '../screens/StrategiesScreen';
export { default as StrategyEditor } from '../screens/StrategyEditorScreen';
export { default as TournamentDetail } from '../screens/TournamentDetailScreen';
export { default as Points } from '../screens/PointsScreen';
export { default as Practice } from '../screens/PracticeScreen';
export { default as PracticeRoom } from './PracticeRoom';
export { default as Admin } from '../screens/admin/AdminScreen';
export { default as AdminTournaments } from '../screens/admin/AdminTournamentsScreen';
export { default as AdminTournament } from '../screens/admin/AdminTournamentScreen';
export { default as AdminPointRules } from '../screens/admin/AdminPointRulesScreen';
export { default as AdminUsers } from '../screens/admin/AdminUsersScreen';
export { default as AdminReports } from '../screens/admin/AdminReportsScreen';
export { default as AdminMasters } from '../screens/admin/AdminMastersScreen';
export { default as AdminLog } from '../screens/admin/AdminLogScreen';
