import accounts from './accounts.js';
import admin from './admin.js';
import alerts from './alerts.js';
import follows from './follows.js';
import health from './health.js';
import lifecycle from './lifecycle.js';
import market from './market.js';
import masters from './masters.js';
import reports from './reports.js';
import orders from './orders.js';
import performance from './performance.js';
import practice from './practice.js';
import priceAlerts from './priceAlerts.js';
import scriptedMarket from './scriptedMarket.js';
import strategies from './strategies.js';
import tournaments from './tournaments.js';

/** The route table. Validation, access checks and openapi.json are all made from it. */
export default [
  ...accounts,
  ...alerts,
  ...follows,
  ...health,
  ...market,
  ...masters,
  ...reports,
  ...orders,
  ...performance,
  ...practice,
  ...priceAlerts,
  ...scriptedMarket,
  ...strategies,
  ...admin,
  ...lifecycle,
  ...tournaments,
];
