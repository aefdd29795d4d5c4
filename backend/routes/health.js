import { Refusal } from '../../rules/refusal.js';

// Under 30 s by the wall clock, also while the market's clock runs at half speed.
const STALLED_AFTER_SECONDS = 12;

function checkHealth({ config, market }) {
  const { at, setAside = [] } = market.state;
  const health = { ok: true, role: config.role, setAside };
  if (config.marketMode !== 'live' || !market.calendar.isOpen(market.now())) return health;

  const seconds = Math.floor(market.calendar.openTimeBetween(at, market.now()) / 1000);
  const details = { tickAgeSeconds: seconds };
  if (seconds <= STALLED_AFTER_SECONDS) return { ...health, ...details };
  throw new Refusal('marketStalled', { status: 503, params: { seconds }, details });
}

export default [
  {
    method: 'get',
    path: '/health',
    access: 'public',
    // Every route answers 503 until the market is ready, and while the database is away.
    summary: '200 while orders can be taken and filled',
    handle: checkHealth,
  },
];
