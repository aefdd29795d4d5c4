import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import mongoose from 'mongoose';
import { probePort } from '../../config/ports.js';
import { findMongod } from '../../database/findMongod.js';
import { mongodPidIn, runMongod } from '../../database/mongodProcess.js';
import { eventually, removeFolder, temporaryFolder } from '../support/index.js';

// MongoDB's default of 10 s would use up all the time that trading has to resume in.
const SETTINGS = { electionTimeoutMillis: 3000, heartbeatIntervalMillis: 500 };

async function initiate(hosts, password) {
  const client = await mongoose.mongo.MongoClient.connect(
    `mongodb://${hosts[0]}/?directConnection=true`,
  );
  try {
    const admin = client.db('admin');
    const isPrimary = async () => (await admin.command({ hello: 1 })).isWritablePrimary;
    // Alone it is primary at once, which spares an election.
    const members = hosts.map((host, _id) => ({ _id, host }));
    const config = { _id: 'tamtrade', members: members.slice(0, 1), settings: SETTINGS };
    await admin.command({ replSetInitiate: config });
    await eventually(isPrimary);
    await admin.command({ createUser: 'tamtrade', pwd: password, roles: ['root'] });
    return { ...config, members };
  } finally {
    await client.close();
  }
}

async function addMembers(uri, config) {
  const client = await mongoose.mongo.MongoClient.connect(uri);
  try {
    const admin = client.db('admin');
    await admin.command({ replSetReconfig: { ...config, version: 2 }, force: true });
    await eventually(async () => {
      const { members } = await admin.command({ replSetGetStatus: 1 });
      return (
        members
          .map(({ stateStr }) => stateStr)
          .sort()
          .join() === 'PRIMARY,SECONDARY,SECONDARY'
      );
    });
  } finally {
    await client.close();
  }
}

/** Three real members on loopback. One that is killed starts again by itself. */
export async function startReplicaSet(cleanUps) {
  const program = await findMongod();
  const root = temporaryFolder();
  cleanUps.add(() => removeFolder(root));
  const keyFile = path.join(root, 'key');
  const password = randomBytes(16).toString('hex');
  writeFileSync(keyFile, randomBytes(32).toString('hex'), { mode: 0o600 });

  const members = await Promise.all(
    ['a', 'b', 'c'].map(async (name) => {
      const [folder, port] = [path.join(root, name), await probePort()];
      const { stop } = await runMongod(program, { folder, port, keyFile });
      cleanUps.add(stop);
      return { host: `127.0.0.1:${port}`, folder };
    }),
  );
  const hosts = members.map(({ host }) => host);
  const uriOf = (seeds) =>
    `mongodb://tamtrade:${password}@${seeds}/tamtrade?authSource=admin&replicaSet=tamtrade`;
  await addMembers(uriOf(hosts[0]), await initiate(hosts, password));

  return {
    uri: uriOf(hosts.join()),
    pidOf: (host) => mongodPidIn(members[hosts.indexOf(host)].folder),
  };
}
