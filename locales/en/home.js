export default {
  home: {
    nav: 'Portfolio value (NAV)',
    navHint:
      'NAV is your cash plus your shares at their latest prices. The day’s change is measured from the last close, at 16:30 Bangkok time.',
    currency: 'THB',
    today: 'today',
    cash: 'Cash',
    available: 'Available to trade',
    availableHint: 'Your cash, less what your open buy orders are holding.',
    chart: 'Chart of your NAV, {{range}}',
    range: 'Chart range',
    ranges: { '1W': '1W', '1M': '1M', '1Y': '1Y' },
    tiles: {
      Orders: 'Orders',
      OrdersText: 'Open and past',
      Strategies: 'Strategies',
      StrategiesText: 'Rules and AI',
      Points: 'Points',
      PointsText: '{{points}} today',
    },
    steps: {
      title: 'Start here',
      skip: 'Skip',
      trade: 'Make your first trade',
      tradeText: 'Pick a share and buy one lot of 100',
      follow: 'Find your first Master',
      followText: 'See each trade they make, and copy it',
    },
    positions: 'Positions',
    positionsHint:
      'Average cost includes the fee you paid to buy, so a new position starts slightly down. A gain or loss becomes real when you sell.',
    holding: '{{qty}} shares · cost {{cost}}',
    openOrders: 'Open orders',
    noOrders: 'No orders yet — open Market',
    noOpenOrders: 'No open orders',
  },
};
