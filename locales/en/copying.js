// What the first screen shows of copying. The rest is in alerts.js and follows.js.
export default {
  alerts: {
    title: 'Alerts',
    unread: '{{unread}} unread',
    headline: {
      buy: '{{masterName}} bought {{qty}} {{symbol}} at {{price}}',
      sell: '{{masterName}} sold {{qty}} {{symbol}} at {{price}}',
    },
    pendingHeadline: {
      buy: '{{masterName}} placed an order to buy {{symbol}}',
      sell: '{{masterName}} placed an order to sell {{symbol}}',
    },
  },
};
