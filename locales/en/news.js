export default {
  notices: {
    news: '{{headline.en}}',
    stopNearDividend:
      '{{symbol}} goes XD on {{when}}, and its price will drop by the dividend of ฿{{perShare}}. That may reach your stop at {{stop}}, which does not move by itself.',
  },
  news: {
    title: 'News',
    of: '{{symbol}} news',
    allOf: 'All {{symbol}} news',
    andCalendar: 'Headlines, results days and XD days',
    tabs: { headlines: 'Headlines', calendar: 'Calendar' },
    mine: 'My shares',
    dates: 'Results days and XD days',
    none: 'No news yet',
    noneHelp:
      'The calendar shows when results are due. Hold or watch a share to be told of its news.',
    noShares: 'You hold and watch no shares yet',
    noSharesHelp: 'Buy a share, or tap its star, and its news shows here.',
    kinds: {
      results: 'Results',
      company: 'Confirmed',
      rumour: 'Rumour',
      sector: 'Sector',
      economy: 'Economy',
      dividend: 'Dividend',
    },
    coming: {
      results: 'Simulated quarterly results',
      dividend: 'Simulated XD: {{perShare}} a share',
    },
    meaning: {
      results: {
        good: 'Profit was better than expected, and here such shares tend to creep higher for about 40 trading days.',
        bad: 'Profit was worse than expected, and here such shares tend to slide for about 40 trading days.',
      },
      company: {
        good: 'The company confirmed it: such news brings volume, and here the rise tends to go on slowly for weeks.',
        bad: 'The company confirmed it: such news brings volume, and here the fall tends to go on slowly for weeks.',
      },
      rumour: {
        good: 'Nobody has confirmed it, and here a jump without volume tends to fade within two weeks.',
        bad: 'Nobody has confirmed it, and here a drop without volume tends to be won back slowly.',
      },
      sector: {
        good: 'It lifted the whole sector at once, and here nothing more tends to follow.',
        bad: 'It hit the whole sector at once, and here nothing more tends to follow.',
      },
      economy: {
        good: 'It lifted every share at once, and here nothing more tends to follow.',
        bad: 'It hit every share at once, and here nothing more tends to follow.',
      },
      dividend: {
        any: 'Holders get the cash and the price drops by as much, so buying just for the dividend gains nothing.',
      },
    },
  },
  company: {
    simulated: 'The company is real. These figures are simulated.',
    eps: 'Earnings a share (EPS)',
    pe: 'P/E',
    dividendYield: 'Dividend yield',
    quarters: 'EPS against the estimate',
    estimate: 'Est. {{eps}}',
    noQuarters: 'This company has not reported here yet. Its first results day is below.',
  },
  glossary: {
    eps: 'EPS is the company’s profit over the last four quarters, divided by its number of shares.',
    pe: 'P/E is the price divided by EPS: how many years of today’s profit you pay for. A high one means that buyers expect growth. A low one is not always a bargain.',
    dividendYield: 'The last two dividends, a year’s worth, as a percentage of today’s price.',
    estimate:
      'The grey bar is what the market expected for the quarter, and the coloured one what came. The price already counts on the estimate, so it moves on the difference.',
    xd: 'XD means “without the dividend”. Hold the share just before the time shown and you are paid; at that time its price drops by the same amount. Results also come at the time shown, and can make the price jump past a stop-loss.',
    causes:
      'An estimate that splits the day’s change in three: what the whole market did to this share, what its sector added, and the rest, which is its own. Many moves have no news at all.',
  },
  realBroker: {
    title: 'What differs at a real broker',
    patterns: {
      title: 'Real patterns are much less dependable',
      text: 'Here, real news drifts and rumours fade because the market is built that way. In a real market such patterns are weak, come and go, and can vanish. A profit here does not promise one there.',
    },
    spread: {
      title: 'You pay the spread',
      text: 'Here you trade at the last price. There, buying at once costs the offer and selling at once gets the bid, so each round trip loses the gap between them.',
    },
    ticks: {
      title: 'Prices move in bigger steps',
      text: 'A ฿40 share moves 2 satang at a time here, and 25 satang on the exchange.',
    },
    queues: {
      title: 'Orders queue, and may fill in part',
      text: 'Here any size fills whole when its price comes. There you wait behind earlier orders, may get only some shares or none, and a large order moves the price.',
    },
    vat: {
      title: 'Fees carry VAT',
      text: 'A broker adds 7% VAT to its fee. Rates and minimums differ between brokers.',
    },
    hours: {
      title: 'Short hours, and auctions',
      text: 'The exchange trades on weekdays, about 10:00–12:30 and 14:00–16:30. Auctions set the opening and closing prices, and news that breaks while it is closed arrives as a gap.',
    },
    dividends: {
      title: 'Dividends are taxed, and come late',
      text: 'Here the whole dividend is paid on the XD day. There, 10% is withheld as tax, and the cash arrives some weeks later.',
    },
  },
};
