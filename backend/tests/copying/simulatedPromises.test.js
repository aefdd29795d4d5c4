import { test } from 'node:test';
import { addUser } from '../../../fake/controls.js';
import routes, { PARTS } from '../../../fake/routes.js';
import { Refusal } from '../../../rules/refusal.js';
import { parseRequest } from '../../../rules/requests/parseRequest.js';
import { createWorld } from '../../../simulator/world.js';
import { parseConfig } from '../../config/settings.js';
import { bodyOf } from '../support/index.js';
import { checkPromises } from './promiseScenarios.js';

const ID = /[0-9a-f-]{36}/;

/** A client that calls the simulator's handlers with no HTTP in between. */
function clientOf(world, { id }) {
  const sending =
    (method) =>
    async (url, body = {}) => {
      const { pathname, searchParams } = new URL(url, 'http://simulator');
      const route = routes.find(
        (one) => one.method === method && one.path === pathname.replace(ID, ':id'),
      );
      const read = (schema, input) =>
        schema && parseRequest(schema, JSON.parse(JSON.stringify(input)));
      try {
        const query = read(route.query, Object.fromEntries(searchParams));
        const params = { id: pathname.match(ID)?.[0] };
        const call = {
          user: { id },
          locale: 'en',
          headers: {},
          params,
          query,
          body: read(route.body, body),
        };
        return { status: 200, body: await route.handle(world, call) };
      } catch (error) {
        if (error instanceof Refusal) return { status: error.status, body: error };
        throw error;
      }
    };
  return {
    id,
    ...Object.fromEntries(['get', 'post', 'patch', 'delete'].map((verb) => [verb, sending(verb)])),
  };
}

function openSimulator() {
  const world = createWorld({
    parts: PARTS,
    config: parseConfig({}),
    translate: (_locale, key) => key,
  });
  const newUser = (options) => clientOf(world, addUser(world, { locale: 'en', ...options }));
  const admin = newUser({ role: 'admin' });
  const step = async (body) => bodyOf(await admin.post('/admin/market/step', body));
  return { market: world.market, step, newUser, newMaster: () => newUser({ master: true }) };
}

test('on the simulator, no promised sale is left undone, no budget passed and no own share sold unasked', async (t) => {
  t.diagnostic(`${await checkPromises(openSimulator(), 25)} promised sales`);
});
