// The random walk. Each share has a hidden value, which is a fair game but for a weak trend and a
// weak pull to its list price; its quote follows that value along the tick table.
// These functions change the market in place, and draw on nothing but their arguments.
import { BOARD_LOT, roundDownToLots } from '../../../rules/fees.js';
import { priceBand, stepPrice, tickSizeAt } from '../../../rules/tickTable.js';
import * as model from './parameters.js';
import { wander } from './random.js';

const { PROFILES, SECTORS } = model;

const tickAtOrBelow = (price) => stepPrice(Math.floor(price) + 1, -1);
const tickAtOrAbove = (price) => stepPrice(Math.ceil(price) - 1, 1);
export const nearestTick = (price) => tickAtOrBelow(price + tickSizeAt(price) / 2);

/** The hidden state of a new market, with every slow process already at its usual spread. */
export function drawHidden(random) {
  const settled = ({ spread }) => spread * random.normal();
  return {
    stress: settled(model.MARKET_STRESS),
    shares: PROFILES.map(({ listPrice }) => {
      const pressure = settled(model.PRESSURE);
      return {
        value: listPrice,
        stress: settled(model.OWN_STRESS),
        trend: settled(model.TREND),
        interest: settled(model.INTEREST),
        pressure,
        pressureGoal: pressure,
        sigma: 0,
        drift: 0,
        locked: false,
      };
    }),
  };
}

/** One shock a share, of variance one, made of the market's, its sector's and its own. */
function drawShocks(draw) {
  const market = draw();
  const sectors = SECTORS.map(() => draw());
  return PROFILES.map(
    ({ loadings, sector }) =>
      loadings.market * market + loadings.sector * sectors[sector] + loadings.own * draw(),
  );
}

function moveValue(share, shock, dayPart) {
  const variance = share.sigma ** 2 * dayPart;
  share.value *= Math.exp(share.drift * dayPart + Math.sqrt(variance) * shock - variance / 2);
}

// A share that reaches its floor or ceiling stays there for the day, and the excess is dropped.
// Were it only clamped, it could move one way alone, and buying the floor would be a sure win.
function lockAtLimit(quote, share) {
  const { floor, ceiling } = priceBand(quote.prevClose);
  const nearness = 2 * tickSizeAt(ceiling);
  if (share.value > floor + nearness && share.value < ceiling - nearness) return;
  const lowest = tickAtOrAbove(floor);
  const highest = tickAtOrBelow(ceiling);
  if (share.value > lowest && share.value < highest) return;
  share.value = share.value <= lowest ? lowest : highest;
  share.locked = true;
  quote.last = share.value;
  quote.bid = share.value === lowest ? stepPrice(lowest, -1) : highest;
}

// The bid moves only once the value has travelled a whole tick. Plain rounding would flicker
// between two prices, and on a 3-baht share that flicker is worth more than the fee.
function followValue(quote, { value }, bounces) {
  const atOffer = quote.last > quote.bid;
  if (value >= stepPrice(quote.bid, 1)) quote.bid = tickAtOrBelow(value);
  else if (value <= stepPrice(quote.bid, -1)) quote.bid = tickAtOrAbove(value);
  const offer = stepPrice(quote.bid, 1);
  const narrow = offer - quote.bid < quote.bid * model.WIDEST_BOUNCE;
  quote.last = narrow && atOffer !== bounces ? offer : quote.bid;
}

const rangeOf = ({ high, low, prevClose }) =>
  (Math.max(high, prevClose) - Math.min(low, prevClose)) / prevClose;

/** Volume comes steadily, and in bursts when the price breaks out of the day's range. */
function addVolume(quote, share, profile, steadyPart, newRange, random) {
  const typicalDays =
    model.VOLUME.steady * steadyPart + (model.VOLUME.perSigma * newRange) / profile.sigma;
  const lots = (profile.volume * Math.exp(share.interest) * typicalDays) / BOARD_LOT;
  quote.volume += Math.floor(lots + random.uniform()) * BOARD_LOT;
}

/** Draws the day's volatility, trend and interest, and opens every share with a gap. */
export function openDay({ quotes, hidden }, random) {
  hidden.stress = wander(hidden.stress, model.MARKET_STRESS, random);
  // Keeps the average variance at the share's own, however far stress spreads.
  const calm =
    Math.hypot(model.MARKET_STRESS.spread, model.OWN_STRESS.spread, model.NEWS.spread) ** 2;
  drawShocks(random.fatTailed).forEach((shock, index) => {
    const [quote, share, profile] = [quotes[index], hidden.shares[index], PROFILES[index]];
    share.stress = wander(share.stress, model.OWN_STRESS, random);
    share.trend = wander(share.trend, model.TREND, random);
    share.interest = wander(share.interest, model.INTEREST, random);
    const news = wander(0, model.NEWS, random);
    share.sigma = profile.sigma * Math.exp(hidden.stress + share.stress + news - calm);
    share.drift =
      model.DAILY_RETURN +
      share.trend * profile.sigma -
      model.ANCHOR_PULL * Math.log(share.value / profile.listPrice);
    share.locked = false;

    moveValue(share, shock, model.GAP_VARIANCE);
    quote.last = quote.bid = nearestTick(share.value);
    lockAtLimit(quote, share);
    quote.open = quote.high = quote.low = quote.last;
    addVolume(quote, share, profile, 0, rangeOf(quote), random);
  });
}

/** Trades `dayPart` of a day: a second for a live tick, up to half an hour for history. */
export function trade({ quotes, hidden }, dayPart, random) {
  drawShocks(random.normal).forEach((shock, index) => {
    const quote = quotes[index];
    const share = hidden.shares[index];
    if (!share.locked) {
      moveValue(share, shock, dayPart * (1 - model.GAP_VARIANCE));
      followValue(quote, share, random.uniform() < model.BOUNCE_CHANCE);
      lockAtLimit(quote, share);
    }
    const rangeBefore = rangeOf(quote);
    quote.high = Math.max(quote.high, quote.last);
    quote.low = Math.min(quote.low, quote.last);
    const steadyPart = dayPart * random.exponential();
    addVolume(quote, share, PROFILES[index], steadyPart, rangeOf(quote) - rangeBefore, random);
  });
}

/**
 * Moves the order book on by a second. Pressure chases a wandering goal, so a share changes sides
 * seldom. It has no bearing on the price: leaning on it earns nothing.
 */
export function moveBook({ quotes, hidden }, random) {
  hidden.shares.forEach((share, index) => {
    const quote = quotes[index];
    share.pressureGoal = wander(share.pressureGoal, model.PRESSURE, random);
    share.pressure += (share.pressureGoal - share.pressure) * model.PRESSURE_CATCH_UP;
    const size = PROFILES[index].volume * model.BOOK_SIZE * Math.exp(share.interest);
    const limitSide = share.locked ? Math.sign(quote.last - quote.prevClose) : 0;
    quote.bidVol = limitSide < 0 ? 0 : roundDownToLots(size * Math.exp(share.pressure));
    quote.offerVol = limitSide > 0 ? 0 : roundDownToLots(size * Math.exp(-share.pressure));
  });
}
