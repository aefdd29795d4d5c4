// What the simulated Masters say. The server puts it into its answers, so no screen reads it.
export default {
  botStyles: {
    goodNews:
      'Buys shares just after good results or company news, and holds eight until the story turns or grows old. Stop-loss at 12%.',
    results:
      'Reads only quarterly results, and buys the six that beat their estimates by most. Stop-loss at 12%.',
    companyNews:
      'Buys on confirmed company news, such as new orders or lower costs, and ignores rumours. Stop-loss at 10%.',
    bigSurprise:
      'Holds only the five shares that rose most on confirmed good news. Swings hard. Stop-loss at 15%.',
    wideNet:
      'Spreads its money over sixteen shares with good news, so that no single one matters much. Stop-loss at 15%.',
    calmNews:
      'Holds ten shares, each the calmest of those with fresh good news when it was bought. Stop-loss at 10%.',
    newsTally:
      'Counts each company’s good and bad stories of the last 40 trading days, and buys the best balance. Stop-loss at 15%.',
    volumeCheck:
      'After good news it places a price AND volume order, which buys only if the price holds on a busy day. Stop-loss at 10%.',
    patient:
      'After good news it waits for a small dip with a limit order, and lets the share go if none comes. Stop-loss at 12%.',
    busyReader:
      'Trades a small piece every few hours among shares with good news: adds on dips, trims on rises. Fees take much of its edge.',
    momentum: 'Buys the five strongest shares of the last 40 days and cuts losses at 8%.',
    breakout:
      'Uses price AND volume orders to buy shares that pass their 20-day high on heavy volume, with a tight 4% stop-loss.',
    dips: 'Buys the sharpest three-day falls and sells on a 4% bounce or within a week.',
    steady: 'Holds ten of the calmest shares and keeps half of its money in cash.',
    banks: 'Rotates among three banks, toward the strongest of the last ten days.',
    energy: 'Holds the three strongest energy shares and cuts losses at 7%.',
    lowPrice: 'Buys low-priced shares after they fall, and takes profit at 10%.',
    bargains: 'Buys the biggest losers of the last 60 days and waits weeks for a recovery.',
    cautious: 'Follows long trends with less than a third of its money and a 4% stop.',
    rumours: 'Buys every good rumour as soon as it hears it, and holds for about a week.',
    fallingKnife:
      'Buys shares just after bad results or bad company news, because they look cheap. No stop-loss.',
    smallWins: 'Takes every small profit and sits on its losses, which flatters its win rate.',
    allIn: 'Puts nearly everything in one strong share and switches every few days.',
    dayTrader: 'Chases the latest top gainers, with a trade every few hours, and pays heavy fees.',
  },
  botReasons: {
    goodNews: 'Good news was just confirmed, and prices here tend to keep drifting after it.',
    results: 'Its latest results beat the estimate.',
    companyNews: 'The company confirmed good news. It is no rumour.',
    bigSurprise: 'Of the recent good news, this moved its share most.',
    wideNet: 'Another share with good news, as a small part of many.',
    calmNews: 'The calmest of the shares with fresh good news.',
    newsTally: 'Its balance of good and bad stories is the best that I do not hold yet.',
    volumeCheck: 'Good news. I buy only if the price holds on more than the usual volume.',
    patient: 'Good news, but I pay only a little under the last price.',
    busyReader: 'Its news is good, and it has not run far lately.',
    momentum: 'Among the strongest shares of the last 40 days.',
    breakout: 'I buy if it reaches a 20-day high on heavy volume.',
    dips: 'Among the weakest of the last three days. I expect a bounce.',
    steady: 'One of the calmest shares of the last month.',
    banks: 'The strongest bank of the last ten days that I do not hold.',
    energy: 'Among the strongest energy shares of the last 20 days.',
    lowPrice: 'A low-priced share that has lagged for ten days.',
    bargains: 'Among the weakest of the last 60 days. I can wait for it.',
    cautious: 'One of the best long trends, so I take a small stake.',
    rumours: 'There is a good rumour, and I fear missing out.',
    fallingKnife: 'It has just had bad news, so it must be cheap now.',
    smallWins: 'It swings a lot, so a quick 1.5% looks easy.',
    allIn: 'The hottest share of the last 15 days. All in.',
    dayTrader: 'One of the top movers since yesterday.',
    badNews: 'Bad news was confirmed, so my reason to hold is gone.',
    newsOld: 'Its good news is 40 trading days old, and is in the price by now.',
    timeUp: 'I have held it as long as my plan allows.',
    trim: 'Of all that I hold, this has the least left to gain, so I free the cash.',
    weakest: 'It is my slowest share since yesterday.',
    stopLoss: 'My stop-loss: at this price I was wrong, and I keep the loss small.',
    takeProfit: 'My take-profit: at this price I have what I came for.',
  },
};
