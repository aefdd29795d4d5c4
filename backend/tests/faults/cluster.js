import mongoose from 'mongoose';
import { connect, disconnect } from '../../database/connection.js';
import { readLease } from '../../services/engine/lease.js';
import { eventually, spawnBackend, TEST_SETTINGS } from '../support/index.js';
import { LIVE, seedCrowd } from './crowd.js';
import { startReplicaSet } from './replicaSet.js';

const command = (body) => mongoose.connection.db.admin().command(body);
const primaryHost = () => eventually(async () => (await command({ hello: 1 })).primary);

const allMembersUp = () =>
  eventually(async () => {
    const { members } = await command({ replSetGetStatus: 1 });
    return members.every(({ stateStr }) => ['PRIMARY', 'SECONDARY'].includes(stateStr));
  });

/** Two API processes and two engines on a three-node replica set. */
export async function startCluster(cleanUps, seed) {
  const replicaSet = await startReplicaSet(cleanUps);
  const crowd = await seedCrowd(replicaSet.uri, seed);
  await connect(replicaSet.uri);
  cleanUps.add(disconnect);
  const running = { api: new Set(), engine: new Set() };
  const everStarted = [];

  async function start(ROLE) {
    const env = { ...TEST_SETTINGS, ...LIVE, ROLE, MONGODB_URI: replicaSet.uri };
    const backend = await spawnBackend(env);
    running[ROLE].add(backend);
    everStarted.push(backend);
    cleanUps.add(() => backend.stop('SIGKILL'));
  }

  /** Returns how to replace it. */
  async function kill(role, backend) {
    running[role].delete(backend);
    await backend.stop('SIGKILL');
    return () => start(role);
  }

  const leader = () =>
    eventually(async () => {
      const announcement = `"term":${(await readLease()).term},`;
      return [...running.engine].find(({ stderr }) => stderr.includes(announcement));
    });

  await Promise.all(['api', 'api', 'engine', 'engine'].map(start));
  return {
    crowd,
    urls: () => [...running.api].map(({ url }) => url),
    everStarted,

    faults: {
      'kill the leading engine': async () => kill('engine', await leader()),

      async 'freeze the leading engine past its lease'() {
        const frozen = await leader();
        const heardBefore = frozen.stderr.length;
        frozen.child.kill('SIGSTOP');
        // It wakes believing that it leads, and carries on until the database tells it otherwise.
        return async () => {
          frozen.child.kill('SIGCONT');
          await eventually(() =>
            frozen.stderr.includes('The engine will start again', heardBefore),
          );
        };
      },

      async 'step down the primary'() {
        const before = await primaryHost();
        await eventually(() => command({ replSetStepDown: 4, secondaryCatchUpPeriodSecs: 3 }));
        await eventually(async () => (await primaryHost()) !== before);
      },

      async 'kill the primary'() {
        process.kill(replicaSet.pidOf(await primaryHost()), 'SIGKILL');
        return allMembersUp;
      },

      'kill an API process': () => kill('api', [...running.api][0]),
    },
  };
}
