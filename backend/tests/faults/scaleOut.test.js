import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { bodyOf, createClient, eventually } from '../support/index.js';
import { createCleanUps } from './cleanUps.js';
import { startCluster } from './cluster.js';
import { runDrill } from './drill.js';

const cleanUps = createCleanUps();
let site;
before(async () => (site = await startCluster(cleanUps)));
after(cleanUps.run);

test('under load, losing the leader or the primary doubles no tick and no fill', async () => {
  const faults = [
    'kill the leading engine',
    'freeze the leading engine past its lease',
    'step down the primary',
  ];
  const { problems, counts } = await runDrill(site, faults, { seed: 1 });
  assert.deepEqual(problems, []);
  assert.ok(counts.acknowledgedOrders > 0 && counts.copies > 0, JSON.stringify(counts));
});

test('after all that, an alert made by an engine wakes the polls held by each API process', async () => {
  const [master] = site.crowd.masters;
  const [follower] = site.crowd.handFollowers;
  const clientsOf = (user) => site.urls().map((url) => createClient(() => url, user.token));

  // A poll that was merely waited out would answer `unchanged`. On a slow machine the fill may
  // come later than that, so the trial is repeated.
  await eventually(async () => {
    const polls = [];
    for (const client of clientsOf(follower)) {
      const { cursor } = bodyOf(await client.get('/alerts'));
      polls.push(client.get(`/alerts?after=${encodeURIComponent(cursor)}&wait=5`));
    }
    const order = { symbol: 'KBANK', side: 'buy', type: 'market', qty: 100 };
    const { id } = bodyOf(await clientsOf(master)[0].post('/orders', order));
    const newest = (await Promise.all(polls)).map(({ body }) => body.items?.[0].masterOrderId);
    assert.deepEqual(newest, [id, id]);
    return true;
  });
});
