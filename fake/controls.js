// What only the stand-in has: switches that make it misbehave, and ready-made users.

import { setTimeout as sleep } from 'node:timers/promises';
import { z } from 'zod';
import { masterRecordOf } from '../backend/tests/support/makeMaster.js';
import { Refusal } from '../rules/refusal.js';
import { baht } from '../rules/requests/fields.js';
import { keepRecord } from '../simulator/bots.js';
import { addAccount, addProfile, openSession } from '../simulator/people.js';

export const PASSWORD = 'practice-makes-perfect';

const switchesBody = z.strictObject({
  delayMs: z.int().min(0).max(60_000).optional(),
  fail: z.literal([500, 503, 'hangUp']).optional(),
  unauthorized: z.boolean().optional(),
  only: z.string().startsWith('/').optional(),
});

const userBody = z.strictObject({
  username: z.string().toLowerCase().optional(),
  displayName: z.string().optional(),
  locale: z.enum(['th', 'en']).default('en'),
  role: z.enum(['user', 'admin']).default('user'),
  startCash: baht.optional(),
  master: z.boolean().optional(),
});

/** A signed-in user with a profile. A `master` has an eligible past, and has opted in. */
export function addUser(world, { master, ...chosen }) {
  const number = (world.usersMade = (world.usersMade ?? 0) + 1);
  const { username = `user${number}`, displayName = `Trader ${number}`, ...fields } = chosen;
  const { _id: id } = addAccount(world, { username, password: PASSWORD });
  addProfile(world, id, { displayName, ...fields });
  if (master) keepRecord(world, masterRecordOf(world.portfolios.get(id), world.market));
  return { id, token: openSession(world, id), username, password: PASSWORD, displayName };
}

export const controlRoutes = [
  {
    method: 'put',
    path: '/fake/switches',
    access: 'public',
    summary: 'Delay, fail or answer 401 from now on. An empty body switches everything off',
    body: switchesBody,
    handle: (world, { body }) => (world.switches = body),
  },
  {
    method: 'post',
    path: '/fake/users',
    access: 'public',
    summary: 'Make a user, and sign them in',
    body: userBody,
    handle: (world, { body }) => addUser(world, body),
  },
];

/** Middleware for /api. It spares the controls, so that a switch can always be turned off. */
export const obeySwitches = (world) => async (request, response, next) => {
  const { delayMs, fail, unauthorized, only = '/' } = world.switches ?? {};
  if (request.path.startsWith('/fake/') || !request.path.startsWith(only)) return next();

  if (delayMs) await sleep(delayMs, undefined, { ref: false });
  if (fail === 'hangUp') return request.socket.destroy();
  if (fail) throw new Refusal(fail === 503 ? 'unavailable' : 'serverFault', { status: fail });
  if (unauthorized) throw new Refusal('signInRequired', { status: 401 });
  return next();
};
