export default {
  tabs: {
    Market: 'Market',
    Masters: 'Masters',
    Home: 'Home',
    Tournaments: 'Tournaments',
    Profile: 'Profile',
  },
  shell: {
    brand: 'TamTrade',
    yourAccount: 'Your account',
    pointsBalance: 'Balance: {{points}} points',
    alerts: 'Alerts',
    alertsUnread: 'Alerts, {{unread}} unread',
    screenFailed: 'This screen could not be shown',
    restart: 'Restart the app',
  },
};
