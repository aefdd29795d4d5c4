export default {
  performance: {
    title: 'My performance',
    tabs: { summary: 'Summary', sales: 'Sales', dividends: 'Dividends' },
    empty: 'No results yet',
    emptyText: 'After your first fill, this shows how you did against the index, and why.',
    openMarket: 'Open Market',
    since: 'Your result since {{date}}',
    you: 'You',
    index: 'The index',
    ahead: 'Ahead by',
    behind: 'Behind by',
    findingsTitle: 'What your record shows',
    findings: {
      fees: 'Fees have taken {{amount}}. Each fill costs at least ฿50, so many small orders cost the most.',
      feesMadeLoss: 'Fees took {{amount}}, and turned a profit of {{other}} into a loss.',
      stopsSaved:
        'Your stops saved {{amount}}: the shares that they sold are worth that much less now.',
      stopsCost: 'Your stops cost {{amount}} so far: the shares that they sold have risen since.',
      lossesLarger:
        'Your average loss is {{amount}} and your average win {{other}}. A stop-loss keeps losses small.',
      oneShare: '{{symbol}} is {{weight}} of your portfolio, so its news decides your result.',
      mostlyCash: '{{weight}} of your portfolio is cash, so it moves far less than the index.',
    },
    record: 'In figures',
    figures: {
      realizedPnl: 'From shares sold',
      unrealizedPnl: 'On shares still held',
      dividends: 'Dividends',
      fees: 'Fees paid',
      winRate: 'Win rate',
      drawdown: 'Deepest fall',
    },
    hints: {
      realizedPnl:
        'What your sales brought, less what those shares cost, after both fees. It is called realised profit, and no longer changes.',
      unrealizedPnl:
        'What your shares are worth now, less what they cost with the buy fee. It is called unrealised profit, and moves with the price.',
      dividends: 'Cash paid on the shares that you held before their XD day.',
      fees: '0.157% of each fill, and at least ฿50. They are already taken out of the profits above.',
      winRate: 'The share of your sales that made a profit after fees.',
      drawdown:
        'The drawdown: how far your portfolio fell from a peak, by its daily closes of up to a year.',
    },
    bySource: 'Profit by source',
    bySourceHint:
      'A share counts for whoever bought it: you, a Master that you copy, or a strategy. Sales, shares still held and dividends are all in.',
    source: { copy: 'Copying', strategy: 'Strategy' },
    endedSource: { copy: 'Past follow', strategy: 'Deleted strategy' },
    unnamed: { manual: 'My own trades', copy: 'Former Masters', strategy: 'Earlier strategies' },
    byShare: 'Profit by share',
    byShareHint: 'Sales, shares still held and dividends together, after fees.',
    showMore: 'Show {{number}} more',
    bySector: 'Holdings by sector',
    cash: 'Cash',
    export: 'Export all fills for Excel (CSV)',
    exportFailed: 'The file could not be saved. Check your free space and try again',
    sold: 'Sold {{qty}} at {{price}}',
    paidOn: '{{perShare}} on each of {{qty}} shares',
    beforeReset: 'Before the reset',
    noSales: 'No sales yet',
    noSalesText: 'Each sale shows here with its profit and your note.',
    noDividends: 'No dividends yet',
    noDividendsText:
      'Hold a share into its XD day to be paid. The calendar on Market has the dates.',
  },
};
