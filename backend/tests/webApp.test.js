import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';
import express from 'express';
import request from 'supertest';
import { webApp } from '../middleware/webApp.js';
import { removeFolder, temporaryFolder } from './support/temporaryFolder.js';

const folder = temporaryFolder();
const SCRIPT = `app-${'0a'.repeat(16)}.js`;
const get = (url) => request(express().use(webApp(folder))).get(url);

before(() => {
  writeFileSync(path.join(folder, 'index.html'), '<p>The app</p>');
  writeFileSync(path.join(folder, SCRIPT), 'start();\n'.repeat(1000));
});
after(() => removeFolder(folder));

test("any screen's address gets the app, which is never kept stale", async () => {
  for (const url of ['/', '/market', '/ticker/PTT?from=search']) {
    const { text, headers } = await get(url);
    assert.deepEqual([text, headers['cache-control']], ['<p>The app</p>', 'no-cache']);
  }
});

test('a file named by its content is compressed and kept for good; a missing one is a 404', async () => {
  const { headers } = await get(`/${SCRIPT}`).set('accept-encoding', 'gzip');
  assert.equal(headers['content-encoding'], 'gzip');
  assert.match(headers['cache-control'], /immutable/);
  assert.equal((await get('/missing.js')).status, 404);
});
