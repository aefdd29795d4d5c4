import { setTimeout as sleep } from 'node:timers/promises';
import { randomFor } from '../../../rules/market/random.js';
import { eventually } from '../support/index.js';
import { startLoad } from './load.js';
import { createTickLog } from './tickLog.js';
import { QUIET_TICKS, requireSettled, verdictOn } from './verdict.js';

// Longer than a tick, so that a fault may land on any moment of one.
const LONGEST_CALM_MS = 1500;
const PATIENCE = { timeout: 60_000, interval: 200 };

const logOf = (site) => site.everStarted.flatMap(({ stderr }) => stderr.trim().split('\n'));

/**
 * Puts a site under load and inflicts the named faults on it, one after another, at seeded random
 * moments. A fault is `async (draw) => mend`, where `mend`, if any, runs once trading has resumed.
 */
export async function runDrill(site, faultNames, { seed, onRound = () => {} }) {
  const draw = randomFor(seed, 'faults').uniform;
  const tickLog = createTickLog();
  await collectTicks();
  const load = startLoad({ crowd: site.crowd, urls: site.urls, seed });
  const rounds = [];

  async function collectTicks() {
    await site.watch?.();
    await eventually(() => tickLog.collect().then(() => true), PATIENCE);
  }

  try {
    await load.probe();
    for (const name of faultNames) {
      await collectTicks();
      await sleep(draw() * LONGEST_CALM_MS);
      load.stats.slowestRefusalMs = 0;
      const struckAt = performance.now();
      const mend = await site.faults[name](draw);
      await load.probe();
      const resumedMs = performance.now() - struckAt;
      await collectTicks();
      await mend?.();
      rounds.push({ name, resumedMs, slowestRefusalMs: load.stats.slowestRefusalMs });
      onRound(rounds.at(-1));
    }
    await load.probe();
    await load.finish();
    await eventually(requireSettled, PATIENCE);
    await collectTicks();
    const { length } = tickLog.states;
    await eventually(
      () => collectTicks().then(() => tickLog.states.length >= length + QUIET_TICKS),
      PATIENCE,
    );
  } catch (error) {
    await load.abandon();
    throw new Error(`${error.message}\n${logOf(site).slice(-20).join('\n')}`, { cause: error });
  }

  const evidence = { crowd: site.crowd, promised: load.promised, states: tickLog.states };
  const { problems, counts } = await verdictOn(evidence);
  const logged = logOf(site).filter((line) =>
    /Request failed|is set aside|A listener failed/.test(line),
  );
  const { unavailable, cutOff } = load.stats;
  return {
    rounds,
    evidence,
    counts: { ...counts, unavailable, cutOff },
    problems: [...load.failures, ...logged, ...problems],
  };
}
