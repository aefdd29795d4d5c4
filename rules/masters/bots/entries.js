// The ways in which a bot buys: each gives an order's terms.

const priceAt = ({ prices }, symbol, change) => Math.round(prices[symbol] * (1 + change));

const priceAndVolume = (sight, symbol, price, timesUsual) => ({
  type: 'conditional',
  condPriceOp: 'gte',
  condPrice: price,
  condVolumeMin: Math.max(1, Math.round(sight.usualVolume(symbol) * timesUsual)),
  condJoin: 'and',
});

export const atMarket = () => ({ type: 'market' });

export const onADip = (sight, symbol) => ({
  type: 'limit',
  limitPrice: priceAt(sight, symbol, -0.005),
});

export const ifItHoldsOnVolume = (sight, symbol) =>
  priceAndVolume(sight, symbol, priceAt(sight, symbol, -0.01), 1.1);

export const onABreakout = (sight, symbol) =>
  priceAndVolume(sight, symbol, Math.max(sight.high(symbol, 20), sight.prices[symbol]), 1.2);
