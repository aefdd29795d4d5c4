// News, and what it does to prices. An outcome is drawn on the tick that publishes it and carries
// its jump, so there is no earlier moment at which it could be read. These functions change the
// market in place. A `moment` is `{at, random, calendar, climate, night, pricesAreGiven}`.
import { mean } from '../lists.js';
import { Refusal } from '../refusal.js';
import { SYMBOLS, tickerOf } from '../tickers.js';
import { afterDividend, afterResults, afterResultsDay } from './companyModel.js';
import * as model from './parameters.js';
import { climateOf, jump } from './priceModel.js';

const { CONFIRMED, LARGEST_JUMP, LARGEST_SURPRISE, NEWS, PROFILES, SECTORS, within } = model;
const STORIES = 2 ** 20;
const EVERY_SHARE = [...SYMBOLS.keys()];

const pickFrom = (list, random) => list[Math.floor(random.uniform() * list.length)];
const percentOf = (fraction) => Math.round(fraction * 100_00) / 100;

function publish(market, fields, { at, random }) {
  market.newsCount += 1;
  const story = Math.floor(random.uniform() * STORIES);
  const blank = { symbol: null, sector: null, tone: null };
  market.news.push({ seq: market.newsCount, at, ...blank, story, ...fields });
}

function changeCompany(market, symbol, change) {
  const company = change(market.companies[symbol]);
  market.companies = { ...market.companies, [symbol]: company };
  return company;
}

/** Whom an item is about, and the shares that it moves. */
function subjectOf({ kind, symbol, sector = tickerOf(symbol)?.sectorEn }) {
  if (kind === 'economy') return { indexes: EVERY_SHARE };
  if (kind !== 'sector') return { symbol, sector, indexes: [SYMBOLS.indexOf(symbol)] };
  const indexes = EVERY_SHARE.filter((index) => SECTORS[PROFILES[index].sector] === sector);
  return { sector, indexes };
}

/** How far a share jumps on a surprise of one. */
function jumpPerSurprise(market, index, kind, { climate }) {
  const { symbol, loadings, sigma } = PROFILES[index];
  const today =
    (market.hidden.shares[index].sigma || sigma) * climateOf(climate, symbol).volatility;
  return NEWS[kind].sigmas * today * (kind === 'economy' ? loadings.market : 1);
}

function react(market, index, { kind, surprise, change }, moment) {
  const share = market.hidden.shares[index];
  const drift = (perDay) => (share.drifts = [...share.drifts, { perDay, days: CONFIRMED.days }]);
  const { confirmed } = NEWS[kind];
  const before = share.value;
  const volume = confirmed ? CONFIRMED.volume : 0;
  jump(market, index, { change, volume, thin: kind === 'rumour' }, moment);

  if (confirmed) {
    share.interest += CONFIRMED.interest;
    // The newest word on a company ends any drift the other way.
    share.drifts = share.drifts.filter(({ perDay }) => perDay * surprise > 0);
    drift(model.driftAfter(surprise));
  } else if (kind === 'rumour') {
    const moved = Math.log(share.value / before);
    if (moved > 0) share.hype += moved;
    else drift(-moved / CONFIRMED.days);
  }
}

/**
 * Publishes `{kind, symbol or sector}` with its jump. Its size is a signed `surprise`, or else the
 * jump itself as `movePct`, or else just a `tone`.
 */
export function breakNews(market, event, moment) {
  const { kind, tone, movePct } = event;
  const { indexes, ...subject } = subjectOf(event);
  const units = indexes.map((index) => jumpPerSurprise(market, index, kind, moment));
  const isBad = tone ? tone === 'bad' : movePct < 0;
  const size = movePct ? Math.abs(movePct) / 100 / mean(units) : 1;
  const { surprise = isBad ? -size : size } = event;
  const changes = units.map((unit) => within(unit * surprise, -LARGEST_JUMP, LARGEST_JUMP));
  const item = { kind, ...subject, tone: surprise < 0 ? 'bad' : 'good', movePct: null };

  if (!moment.pricesAreGiven) {
    indexes.forEach((index, at) =>
      react(market, index, { kind, surprise, change: changes[at] }, moment),
    );
    item.movePct = percentOf(mean(changes));
  }
  if (kind === 'results') {
    const [index] = indexes;
    const report = {
      surprise: within(surprise, -LARGEST_SURPRISE.other, LARGEST_SURPRISE.other),
      price: market.quotes[index].last,
      date: moment.calendar.tradingDate(moment.at),
    };
    const { quarters } = changeCompany(market, item.symbol, (company) =>
      afterResults(company, index, report),
    );
    const { eps, estimate, surprisePct } = quarters[quarters.length - 1];
    Object.assign(item, { eps, estimate, surprisePct });
  }
  publish(market, item, moment);
}

/** The share loses its dividend, and so does its previous close: holders are no poorer. */
export function goExDividend(market, { symbol, perShare }, moment) {
  const index = SYMBOLS.indexOf(symbol);
  const quote = market.quotes[index];
  if (perShare >= quote.prevClose) {
    throw new Refusal('dividendTooHigh', { field: 'dividends', params: { symbol } });
  }
  const change = -perShare / quote.last;
  quote.prevClose -= perShare;
  if (!moment.pricesAreGiven) {
    if (moment.night) quote.last = quote.high = quote.low = quote.prevClose;
    jump(market, index, { change, thin: true }, moment);
  }
  const date = moment.calendar.tradingDate(moment.at);
  changeCompany(market, symbol, (company) => afterDividend(company, { perShare, date }));
  market.dividends.push({ symbol, perShare });
  const sector = tickerOf(symbol).sectorEn;
  publish(market, { kind: 'dividend', symbol, sector, movePct: null, perShare }, moment);
}

/**
 * Before a day's opening: every XD day and results day that has come, also while the server was
 * away. Where prices are given or the climate is quiet, the dates pass and nothing happens.
 */
export function keepTimetable(market, moment) {
  const { calendar, random } = moment;
  const date = calendar.tradingDate(moment.at);
  market.quotes.forEach(({ symbol, last: price }, index) => {
    const { results, xd } = market.companies[symbol];
    const happens = !moment.pricesAreGiven && !climateOf(moment.climate, symbol).quiet;
    if (xd && xd.date <= date) {
      if (happens) goExDividend(market, { symbol, perShare: xd.perShare }, moment);
      changeCompany(market, symbol, (company) => ({ ...company, xd: null }));
    }
    if (results.date <= date) {
      const surprise = within(random.normal(), -LARGEST_SURPRISE.results, LARGEST_SURPRISE.results);
      if (happens) breakNews(market, { kind: 'results', symbol, surprise }, moment);
      changeCompany(market, symbol, (company) =>
        afterResultsDay(company, index, { price, date, calendar }),
      );
    }
  });
}

function drawEvent(kind, random) {
  const size = Math.min(0.5 + 0.5 * random.exponential(), LARGEST_SURPRISE.other);
  const surprise = random.uniform() < NEWS[kind].goodPart ? size : -size;
  if (kind === 'economy') return { kind, surprise };
  if (kind === 'sector') return { kind, surprise, sector: pickFrom(SECTORS, random) };
  return { kind, surprise, symbol: pickFrom(SYMBOLS, random) };
}

/** The unannounced news of `moment.dayPart` of a day, so that most comes in the busy hours. */
export function drawNews(market, moment) {
  const { dayPart, random, climate } = moment;
  for (const [kind, { perDay }] of Object.entries(NEWS)) {
    for (let wait = random.exponential(); wait < perDay * dayPart; wait += random.exponential()) {
      const event = drawEvent(kind, random);
      const isLocked = market.hidden.shares[SYMBOLS.indexOf(event.symbol)]?.locked;
      if (!isLocked && !climateOf(climate, event.symbol).quiet) breakNews(market, event, moment);
    }
  }
}

/** A script's dividends, news and bare moves. A move with no symbol shifts every share by its beta. */
export function playScript(market, { dividends = [], news = [], moves = [] }, moment) {
  for (const dividend of dividends) goExDividend(market, dividend, moment);
  for (const event of news) breakNews(market, event, moment);
  for (const { symbol, pct, volume } of moves) {
    for (const index of symbol ? [SYMBOLS.indexOf(symbol)] : EVERY_SHARE) {
      const change = (pct / 100) * (symbol ? 1 : PROFILES[index].beta);
      jump(market, index, { change, volume, thin: volume !== undefined }, moment);
    }
  }
}
