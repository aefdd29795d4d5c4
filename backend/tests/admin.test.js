import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { DAY } from '../../rules/calendar.js';
import routes from '../routes/index.js';
import { bodyOf, startTestBackend } from './support/index.js';
import { tournamentSteps } from './support/tournaments.js';

const api = await startTestBackend();
after(() => api.stop());
const { admin } = api;
const { create, join, later, read } = tournamentSteps(api);

const refusalOf = ({ status, body }) => [status, body.code, body.field];
const lastAction = async () => bodyOf(await admin.get('/admin/actions?limit=1')).items[0];

test('every admin route refuses a user with 403 and a stranger with 401', async () => {
  const ann = await api.newUser();
  const adminRoutes = routes.filter(({ path }) => path.startsWith('/admin/'));
  assert.ok(adminRoutes.length > 9);
  for (const { method, path } of adminRoutes) {
    const target = path.replace(/:\w+/, ann.id);
    assert.equal((await ann[method](target)).status, 403, path);
    assert.equal((await api.anonymous[method](target)).status, 401, path);
  }
});

test('a period fills in the window in Bangkok time, and the creation is logged', async () => {
  const draft = { name: ' January ', metric: 'nav', period: 'monthly' };
  const { status, body } = await admin.post('/admin/tournaments', draft);
  assert.deepEqual(
    [status, body.name, body.status, body.startAt, body.endAt],
    [201, 'January', 'active', '2026-12-31T17:00:00.000Z', '2027-01-31T17:00:00.000Z'],
  );
  const { action, adminName, details } = await lastAction();
  assert.deepEqual(
    [action, adminName, details.name],
    ['tournamentCreated', admin.displayName, 'January'],
  );
});

test('a bad tournament is refused beside its field, and is neither stored nor logged', async () => {
  const before = await lastAction();
  const draft = { name: 'Cup', metric: 'nav', period: 'custom', endAt: later(DAY) };
  for (const [change, code, field] of [
    [{ name: '  ' }, 'tournamentName', 'name'],
    [{ metric: 'luck' }, 'fieldNotAChoice', 'metric'],
    [{ endAt: 'tomorrow' }, 'fieldInvalid', 'endAt'],
    [{ endAt: undefined }, 'tournamentEndRequired', 'endAt'],
    [{ startAt: later(2 * DAY) }, 'tournamentEndBeforeStart', 'endAt'],
  ]) {
    const answer = await admin.post('/admin/tournaments', { ...draft, ...change });
    assert.deepEqual(refusalOf(answer), [400, code, field]);
  }
  assert.deepEqual(await lastAction(), before);
  assert.equal(bodyOf(await admin.get('/tournaments')).items.length, 1);
});

test('edits take effect, less and less is open to them, and the engine keeps to the new times', async () => {
  const cup = await create({ period: 'daily', startAt: later(5 * DAY) });
  const edit = (changes) => admin.patch(`/admin/tournaments/${cup.id}`, changes);
  await join(cup, await api.newUser());
  await api.step();
  const moved = bodyOf(await edit({ metric: 'winRate', startAt: later(DAY) }));
  assert.deepEqual([moved.metric, moved.endAt], ['winRate', later(2 * DAY)]);

  await api.step({ at: moved.startAt });
  assert.equal((await read(cup.id)).status, 'active');
  assert.deepEqual(refusalOf(await edit({ metric: 'nav' })), [409, 'tournamentLocked', 'metric']);
  bodyOf(await edit({ name: 'Short Cup', metric: 'winRate', endAt: later(1000) }));
  assert.equal((await lastAction()).action, 'tournamentEdited');

  await api.step();
  const { name, status } = await read(cup.id);
  assert.deepEqual([name, status], ['Short Cup', 'finished']);
  assert.deepEqual(refusalOf(await edit({ name: 'Late' })), [409, 'tournamentFrozen', undefined]);
  assert.equal((await admin.patch('/admin/tournaments/nothing', {})).status, 404);
});

test('users are found by how a display name or username begins, as plain text', async () => {
  const ann = await api.newUser({ username: 'ann.k', displayName: 'นักลงทุน (A)' });
  const find = async (q) =>
    bodyOf(await admin.get(`/admin/users?q=${encodeURIComponent(q)}`)).items.map(({ id }) => id);
  for (const text of [' ANN ', '@ann.k', 'นักลง', 'นักลงทุน (a'])
    assert.deepEqual(await find(text), [ann.id]);
  for (const text of ['.*', 'a.n', '[', 'nobody']) assert.deepEqual(await find(text), []);

  const { items, next } = bodyOf(await admin.get('/admin/users?limit=1'));
  assert.deepEqual([items[0].id, typeof next], [ann.id, 'string']);
});

test('a reset code sets a new password once, and the log does not hold it', async () => {
  const ann = await api.newUser();
  const { code } = bodyOf(await admin.post(`/admin/users/${ann.id}/reset-code`));
  const logged = await lastAction();
  assert.deepEqual([logged.action, logged.userName], ['resetCodeIssued', ann.displayName]);
  assert.ok(!JSON.stringify(logged).includes(code));

  const reset = { username: ann.username, code, newPassword: 'a-new-password' };
  assert.equal(bodyOf(await api.anonymous.post('/auth/reset', reset)).profile.id, ann.id);
  assert.equal((await api.anonymous.post('/auth/reset', reset)).body.code, 'resetCodeWrong');
  assert.equal((await admin.post('/admin/users/nobody/reset-code')).status, 404);
  assert.deepEqual(await lastAction(), logged);
});
