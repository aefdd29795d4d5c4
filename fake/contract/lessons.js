import assert from 'node:assert/strict';
import { bodyOf } from '../../backend/tests/support/client.js';

export default {
  async 'lesson progress is kept with the account, and a pass is never taken back'(api) {
    const [ann, bob] = [await api.newUser(), await api.newUser()];
    await ann.put('/practice/lessons/stop-loss', { passed: true });
    await ann.put('/practice/lessons/stop-loss', { passed: false });
    await ann.put('/practice/lessons/crash', { passed: false });
    assert.equal((await ann.put('/practice/lessons/unknown', { passed: true })).status, 404);
    assert.equal((await ann.put('/practice/lessons/crash', {})).body.field, 'passed');

    await ann.post('/portfolio/reset');
    const { lessons, points } = bodyOf(await ann.get('/profile'));
    assert.deepEqual([lessons, points], [{ 'stop-loss': 'passed', crash: 'tried' }, 0]);
    assert.deepEqual(bodyOf(await bob.get('/profile')).lessons, {});
  },
};
