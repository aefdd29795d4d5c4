import { randomInt } from 'node:crypto';
import os from 'node:os';
import { InvalidArgumentError, Option, program } from 'commander';
import { runOrExplain } from '../backend/config/SetupError.js';
import { findMongod } from '../backend/database/findMongod.js';
import { randomFor } from '../rules/market/random.js';
import { createCleanUps } from '../backend/tests/faults/cleanUps.js';
import { startCluster } from '../backend/tests/faults/cluster.js';
import { runDrill } from '../backend/tests/faults/drill.js';
import { startOneMachine } from '../backend/tests/faults/oneMachine.js';
import { runNode } from './run.js';

const RESUME_TARGET_MS = 10_000;
const PROPERTY_TESTS = [
  'backend/services/engine/orderBook.test.js',
  'backend/tests/orders/engineProperty.test.js',
  'backend/tests/orders/booksProperty.test.js',
  'backend/tests/copying/followGraph.test.js',
];

function count(text) {
  if (!/^\d{1,4}$/.test(text)) throw new InvalidArgumentError('Give a whole number below 10,000.');
  return Number(text);
}

const { kills, failovers, seed, only } = program
  .name('npm run soak --')
  .description('Breaks a trading backend again and again, on loopback, and then checks its books.')
  .option('--kills <number>', 'how many times to kill -9 the backend or mongod', count, 100)
  .option('--failovers <number>', 'how many times to try each fault on the cluster', count, 5)
  .option(
    '--seed <number>',
    'seed of the market, the faults and the load; new each run',
    count,
    randomInt(10_000),
  )
  .addOption(
    new Option('--only <part>', 'run one part').choices(['crashes', 'cluster', 'properties']),
  )
  .parse()
  .opts();

/** Kills drawn at random until there are enough, and then each of the other faults once. */
function crashPlan(names) {
  const draw = randomFor(seed, 'plan').uniform;
  const killers = names.filter((name) => name.startsWith('kill'));
  const plan = [];
  for (let left = kills; left > 0;) {
    const name = killers[Math.floor(draw() * killers.length)];
    const size = /both|again/.test(name) ? 2 : 1;
    if (size > left) continue;
    plan.push(name);
    left -= size;
  }
  return [...plan, ...names.filter((name) => !killers.includes(name))];
}

const PARTS = {
  crashes: () => drill(startOneMachine, crashPlan),
  cluster: () => drill(startCluster, (names) => Array(failovers).fill(names).flat()),
  properties: () =>
    runNode(
      `A property test on seed ${seed}`,
      ['--test', '--test-reporter=spec', ...PROPERTY_TESTS],
      {
        env: { PROPERTY_SEED: seed, FC_SEED: seed },
      },
    ),
};

const seconds = (ms) => `${(ms / 1000).toFixed(1)} s`;

function printRounds(names, rounds) {
  console.log('| Fault | Times | Resumed, median | Slowest | Within 10 s | Slowest 503 |');
  console.log('| --- | ---: | ---: | ---: | ---: | ---: |');
  for (const name of names) {
    const own = rounds.filter((round) => round.name === name);
    if (own.length === 0) continue;
    const times = own.map((round) => round.resumedMs).sort((a, b) => a - b);
    const refusal = Math.max(...own.map((round) => round.slowestRefusalMs));
    const cells = [
      name,
      own.length,
      seconds(times[Math.floor(times.length / 2)]),
      seconds(times.at(-1)),
      times.filter((ms) => ms <= RESUME_TARGET_MS).length,
      refusal ? seconds(refusal) : 'none',
    ];
    console.log(`| ${cells.join(' | ')} |`);
  }
}

async function drill(start, plan) {
  const cleanUps = createCleanUps();
  try {
    const site = await start(cleanUps, seed);
    const names = Object.keys(site.faults);
    const onRound = ({ name, resumedMs }) => console.error(`${name}: ${seconds(resumedMs)}`);
    const { rounds, counts, problems } = await runDrill(site, plan(names), { seed, onRound });
    printRounds(names, rounds);
    console.log(counts);
    console.log(problems.join('\n') || 'Nothing was lost, and nothing happened twice.', '\n');
    if (problems.length > 0) process.exitCode = 1;
  } finally {
    await cleanUps.run();
  }
}

await runOrExplain(async () => {
  await findMongod(console.error);
  console.log(`Node ${process.version}, ${os.availableParallelism()} cores, seed ${seed}\n`);
  for (const name of only ? [only] : Object.keys(PARTS)) await PARTS[name]();
});
