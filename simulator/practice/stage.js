// A plan's market and the traders in it: the user, and rivals who began alike and chose otherwise.
// No order moves a price, so a rival shows exactly what another choice would have given.

import { MINUTE } from '../../rules/calendar.js';
import { navOf } from '../../rules/desk/portfolio.js';
import { addBots } from '../bots.js';
import { step } from '../clock.js';
import { createDispatcher } from '../dispatch.js';
import parts from '../parts/index.js';
import { addAccount, addProfile } from '../people.js';
import { createWorld } from '../world.js';
import { situationOf } from './situation.js';
import { atMarket } from './teaching.js';
import { OPENING, tickAt, ticksADay, timeAfter } from './timetable.js';

// Enough for a chart of three months, and for the bots to have something to look back on.
const PAST_DAYS = 95;
const CHART_POINTS = 120;

function openWorld({ id, seed = id, bots }, translate) {
  const config = {
    mode: 'live',
    marketHours: 'set',
    seed: `practice:${seed}`,
    startAt: new Date(OPENING - MINUTE),
    days: PAST_DAYS + (bots?.recordDays ?? 0),
    intradayDays: 0,
  };
  const world = createWorld({ parts, config, translate });
  if (bots) addBots(world, bots);
  return world;
}

/** Puts a lesson's results and XD days in the calendar, where the user can see them coming. */
function announce({ market }, events) {
  const companies = { ...market.state.companies };
  for (const {
    at: [day],
    news = [],
    dividends = [],
  } of events) {
    let dayEnd = market.state.dayEndsAt;
    for (let passed = 1; passed < day; passed += 1) dayEnd = market.calendar.dayEnd(dayEnd);
    const date = market.calendar.tradingDate(dayEnd - MINUTE);
    for (const { symbol } of news.filter(({ kind }) => kind === 'results')) {
      companies[symbol] = { ...companies[symbol], results: { ...companies[symbol].results, date } };
    }
    for (const { symbol, perShare } of dividends) {
      companies[symbol] = { ...companies[symbol], xd: { date, perShare } };
    }
  }
  market.state = { ...market.state, companies };
}

export function openStage(plan, translate) {
  const { events = [], holdings = {}, rivals = {} } = plan;
  const world = openWorld(plan, translate);
  const dispatch = createDispatcher(world);
  const eventAt = new Map(events.map(({ at, ...script }) => [tickAt(plan, at), script]));
  const lastTick = plan.days * ticksADay(plan) - 1;
  let { climate } = plan;

  function addTrader(name) {
    const { _id: id } = addAccount(world, { username: name });
    addProfile(world, id, { displayName: name });
    return { id, name, fills: [] };
  }
  const traders = ['you', 'idle', ...Object.keys(rivals)].map(addTrader);
  const [you] = traders;

  function notePath() {
    const { state, prices, now } = world.market;
    const last = prices();
    const navs = traders.map(({ id, name }) => [name, navOf(world.portfolios.get(id), last)]);
    stage.path.push({ at: now(), index: state.index.last, navs: Object.fromEntries(navs) });
  }

  /** Returns the user's fills. */
  function publish(at) {
    const script = eventAt.get(stage.ticks);
    const fillsBefore = [world.trades.length, you.fills.length];
    if (script?.climate) climate = { ...plan.climate, ...script.climate };
    step(world, { ...script, at, climate, step: plan.tickMinutes * MINUTE });
    for (const fill of world.trades.slice(fillsBefore[0])) {
      traders.find(({ id }) => id === fill.portfolioId)?.fills.push(fill);
    }
    return you.fills.slice(fillsBefore[1]);
  }

  const stage = {
    world,
    you,
    ticks: 0,
    lastTick,
    /** Everyone's NAV and the index, at even spaces from the start. */
    path: [],
    situation: () => situationOf(world, you),
    request: (request, locale) => dispatch(you.id, request, locale),

    tick() {
      stage.ticks += 1;
      const fills = publish(timeAfter(world.market.now(), plan, world.market.calendar));
      if (stage.ticks % Math.ceil(lastTick / CHART_POINTS) === 0) notePath();
      return fills;
    },

    close() {
      if (stage.path.at(-1).at < world.market.now()) notePath();
    },
  };

  const act = (trader, requests) => requests.forEach((request) => dispatch(trader.id, request));
  const buys = Object.entries(holdings).map(([symbol, qty]) => atMarket('buy', symbol, qty));
  announce(world, events);
  traders.forEach((trader) => act(trader, buys));
  publish(OPENING);
  for (const trader of traders) {
    trader.fills = [];
    const start = situationOf(world, trader);
    act(
      trader,
      [plan.prepare, rivals[trader.name]].flatMap((choose) => choose?.(start) ?? []),
    );
  }
  notePath();
  return stage;
}
