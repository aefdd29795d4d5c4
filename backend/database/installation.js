import { createSecretKey, randomBytes } from 'node:crypto';
import { SetupError } from '../config/SetupError.js';
import { Installation } from '../models/Installation.js';

const newSecret = () => randomBytes(32).toString('hex');

/** `config` with the generated secrets added. The first process to start makes them for all. */
export async function withInstallation(config) {
  const first = {
    tokenSecret: newSecret(),
    marketSeed: config.marketSeed ?? newSecret(),
    marketMode: config.marketMode,
  };
  const stored = await Installation.findByIdAndUpdate(
    'installation',
    { $setOnInsert: first },
    { upsert: true, returnDocument: 'after', lean: true },
  );
  if (stored.marketMode !== config.marketMode) {
    throw new SetupError(
      `This database holds a ${stored.marketMode} market. Set MARKET_MODE=${stored.marketMode}, ` +
        `or use another DATA_DIR or MONGODB_URI for a ${config.marketMode} one.`,
    );
  }
  return {
    ...config,
    marketSeed: config.marketSeed ?? stored.marketSeed,
    // jsonwebtoken verifies some thirty times faster with a KeyObject than with text.
    tokenKey: createSecretKey(stored.tokenSecret, 'hex'),
  };
}
