// A follow's return is time-weighted, so money put in or taken out neither raises nor lowers it.
//
//   results   {profit, fees, priceGap} so far, in satang
//   standing  {growth, feesLost, priceLost}: what one baht at the start has become, and what fees
//             and worse prices than the Master's have taken from it
//   stake     {date, value, ...results, ...standing} at a moment when the money at work changed

// The chart covers a year.
const STAKES_KEPT = 400;

const AT_START = { growth: 1, feesLost: 0, priceLost: 0 };

export const growthPerSatang = ({ growth, value }) => (value > 0 ? growth / value : 0);

export function standingOf(stake, { profit, fees = 0, priceGap = 0 }) {
  const worth = growthPerSatang(stake);
  return {
    growth: Math.max(0, stake.growth + worth * (profit - stake.profit)),
    feesLost: stake.feesLost + worth * (fees - stake.fees),
    priceLost: stake.priceLost + worth * (priceGap - stake.priceGap),
  };
}

/** The stakes once `value` is at work from now on. Only a day's last one is kept. */
export function restake(stakes, { date, value }, { profit, fees, priceGap }) {
  const results = { profit, fees, priceGap };
  const standing = stakes.length > 0 ? standingOf(stakes.at(-1), results) : AT_START;
  const earlier = stakes.filter((stake) => stake.date < date);
  return [...earlier, { date, value, ...results, ...standing }].slice(-STAKES_KEPT);
}

/** The stake in force at that day's close. */
export const stakeOn = (stakes, date) =>
  stakes.findLast((stake) => stake.date <= date) ?? stakes[0];
