import assert from 'node:assert/strict';
import { bodyOf } from '../../backend/tests/support/client.js';

export default {
  async 'an account is created, changes its password, and is deleted'(api) {
    const login = { username: ' Somchai ', password: 'long-enough' };
    const first = api.client(bodyOf(await api.anonymous.post('/auth/signup', login)).token);
    await api.anonymous.post('/auth/signup', login);
    await api.anonymous.post('/auth/signin', { ...login, password: 'wrong' });
    await first.get('/profile');
    await first.get('/portfolio');
    await first.post('/profile', { displayName: 'trader 1', locale: 'th' });
    const { id } = bodyOf(await first.post('/profile', { displayName: 'สมชาย', locale: 'th' }));
    await first.post('/profile', { displayName: 'Again', locale: 'th' });
    await first.patch('/profile', { displayName: 'Somchai', isMaster: true });
    assert.equal(bodyOf(await first.get('/portfolio')).nav, 1_000_000);
    assert.equal((await first.get('/admin/users')).status, 403);

    const newPassword = 'longer-still';
    await first.post('/auth/password', { currentPassword: 'wrong', newPassword });
    await first.post('/auth/password', { currentPassword: login.password, newPassword });
    assert.equal((await first.get('/profile')).status, 401);

    const { code } = bodyOf(await api.admin.post(`/admin/users/${id}/reset-code`));
    const reset = { username: login.username, code, newPassword: login.password };
    const second = api.client(bodyOf(await api.anonymous.post('/auth/reset', reset)).token);
    await api.anonymous.post('/auth/reset', reset);
    await second.post('/auth/signout');
    await second.get('/profile');

    const third = api.client(bodyOf(await api.anonymous.post('/auth/signin', login)).token);
    await third.delete('/account');
    assert.equal((await api.anonymous.post('/auth/signin', login)).status, 401);
    assert.equal((await api.admin.delete('/account')).body.code, 'lastAdmin');
  },

  async 'a suspension stops trading, and is logged'(api) {
    const ann = await api.newUser({ username: 'spammer' });
    const order = { symbol: 'PTT', side: 'buy', type: 'conditional', qty: 100, condVolumeMin: 1e9 };
    await ann.post('/orders', order);
    await api.admin.get('/admin/users?q=spam');
    await api.admin.post(`/admin/users/${ann.id}/suspension`);
    assert.equal((await ann.post('/orders', order)).status, 403);
    await ann.get('/orders');
    await api.admin.delete(`/admin/users/${ann.id}/suspension`);
    await ann.get('/alerts');
    await api.admin.get('/admin/actions');
  },

  async 'strategies are checked, edited and deleted'(api) {
    const ann = await api.newUser();
    const draft = { name: 'Cross', kind: 'rule', symbols: 'ptt, aot', maxPositionThb: 50_000 };
    await ann.put('/strategies', draft);
    const ruleJson = { type: 'priceCross' };
    const { id } = bodyOf(await ann.put('/strategies', { ...draft, ruleJson }));
    await ann.put('/strategies', { id, enabled: false });
    assert.deepEqual(bodyOf(await ann.get('/strategies')).items[0].symbols, ['PTT', 'AOT']);
    await ann.delete(`/strategies/${id}`);
    await ann.delete(`/strategies/${id}`);
  },

  async 'the AI models are listed'(api) {
    assert.notEqual(bodyOf(await api.admin.get('/strategies/models')).items.length, 0);
  },
};
