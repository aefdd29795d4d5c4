import path from 'node:path';
import { fileURLToPath } from 'node:url';
import dotenv from 'dotenv';
import { z } from 'zod';
import { SetupError } from './SetupError.js';

const BUILT_WEB_APP = fileURLToPath(new URL('../../dist', import.meta.url));

const oneOf = (...values) =>
  z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(values, `one of ${values.join(', ')}`))
    .default(values[0]);
const wholeNumber = (min, max) =>
  z.coerce.number(`a whole number from ${min} to ${max}`).int().min(min).max(max);

const settings = z.object({
  PORT: wholeNumber(0, 65535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  MONGODB_URI: z
    .string()
    .regex(/^mongodb(\+srv)?:\/\//, 'an address that starts with mongodb:// or mongodb+srv://')
    .optional(),
  MONGODB_CACHE_MB: wholeNumber(256, 1_000_000).optional(),
  ROLE: oneOf('all', 'api', 'engine'),
  MARKET_HOURS: oneOf('always', 'set'),
  MARKET_SEED: z.string().optional(),
  MARKET_MODE: oneOf('live', 'scripted'),
  DEMO_MASTERS: oneOf('on', 'off'),
  RATE_LIMIT: oneOf('on', 'off'),
  WEB_DIR: z.string().default(BUILT_WEB_APP),
  CORS_ORIGINS: z.string().default(''),
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  LOG_LEVEL: oneOf('warn', 'info', 'debug', 'error', 'silent'),
});

const withoutEmpty = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value?.trim()));

export function parseConfig(environment) {
  const { data, error } = settings.safeParse(withoutEmpty(environment));
  if (error) {
    const [issue] = error.issues;
    throw new SetupError(`The setting ${issue.path[0]} must be ${issue.message}.`);
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    mongodbUri: data.MONGODB_URI,
    cacheMb: data.MONGODB_CACHE_MB,
    role: data.ROLE,
    marketHours: data.MARKET_HOURS,
    marketSeed: data.MARKET_SEED,
    marketMode: data.MARKET_MODE,
    demoMasters: data.DEMO_MASTERS === 'on',
    rateLimit: data.RATE_LIMIT === 'on',
    webDir: path.resolve(data.WEB_DIR),
    corsOrigins: data.CORS_ORIGINS.split(/[\s,]+/).filter(Boolean),
    trustProxy: data.TRUST_PROXY,
    logLevel: data.LOG_LEVEL,
  };
}

/** The environment over the `.env` of the working folder. An empty value means unset. */
export function loadConfig() {
  const { parsed } = dotenv.config({ processEnv: {}, quiet: true });
  return parseConfig({ ...parsed, ...process.env });
}
