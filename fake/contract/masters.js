import { bodyOf } from '../../backend/tests/support/client.js';

export default {
  async 'a Master speaks, is previewed both ways, is reported, and is cleared'(api) {
    const [master, ann] = [await api.newUser({ master: true }), await api.newUser()];
    const masterId = master.id;
    await ann.post('/follows', {
      masterId,
      mode: 'alert',
      allocationPct: 10,
      perTradeCapThb: 9000,
    });
    await ann.post('/reports', { masterId });
    await master.patch('/profile', { bio: 'I read the results' });
    const buy = { symbol: 'CPALL', side: 'buy', type: 'market', qty: 5000, note: 'Cheap' };
    const order = bodyOf(await master.post('/orders', buy));
    await api.step();
    await ann.get('/masters?sort=skill&period=1Y');
    await ann.get(`/masters/${masterId}`);
    await ann.get(`/masters/${masterId}/preview?amountThb=300000&lossLimitThb=500`);

    await ann.post('/reports', { masterId });
    await ann.post('/reports', { masterId, orderId: order.id });
    for (const { id } of bodyOf(await api.admin.get('/admin/reports')).items) {
      await api.admin.delete(`/admin/reports/${id}?clear=true`);
    }
    await api.step();
    await ann.get(`/masters/${masterId}`);
    for (const user of [ann, master]) await user.get('/alerts');
    await api.admin.get('/admin/actions');
    await master.patch('/profile', { isMaster: false });
  },
};
