#!/usr/bin/env node
import { program } from 'commander';
import { runOrExplain } from '../config/SetupError.js';
import { VERSION } from '../config/version.js';

// Each command is loaded when it is used, which keeps --help instant.
const command = (name) => async (argument) => {
  const { loadConfig } = await import('../config/settings.js');
  const { default: run } = await import(`../commands/${name}.js`);
  const { explainingOutage } = await import('../database/trouble.js');
  const config = loadConfig();
  await explainingOutage(config, () => run(config, argument));
};

const SETTINGS = `
Settings come from the environment, or from .env in the working folder:
  PORT, HOST     where to listen (4000, 127.0.0.1)
  DATA_DIR       the local database (./data)
  MONGODB_URI    a replica set to use in its place
  ROLE           all, api or engine
  MARKET_HOURS   always or set
  MARKET_MODE    live or scripted
  MARKET_SEED    fixes the prices' random walk
  DEMO_MASTERS   on or off
  RATE_LIMIT     on or off
docs/operations.md lists the rest.`;

program
  .name('tamtrade')
  .description(
    'A social stock-trading simulator. With no command, it starts the database and serves the app.',
  )
  .version(VERSION)
  .addHelpText('after', SETTINGS)
  .showHelpAfterError('Run with --help to see the commands.')
  .action(command('serve'));

// `npm run admin` comes in this way, so that with no command it lists them and starts nothing.
const admin = program.command('admin', { hidden: true });
for (const parent of [program, admin]) {
  parent.command('grant <username>').description('make a user an admin').action(command('grant'));
  parent
    .command('audit')
    .description('recompute every portfolio from its trades, and report what differs')
    .action(command('audit'));
  parent
    .command('backup <file>')
    .description('write all data, as of one instant, to a new file')
    .action(command('backup'));
  parent
    .command('restore <file>')
    .description('load a backup into an empty database')
    .action(command('restore'));
}

await runOrExplain(() => program.parseAsync());
