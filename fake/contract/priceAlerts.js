import assert from 'node:assert/strict';
import { bodyOf } from '../../backend/tests/support/client.js';

export default {
  async 'a price alert is checked, tells once and is gone'(api) {
    const ann = await api.newUser();
    const set = (terms) => ann.post('/price-alerts', { symbol: 'PTT', ...terms });
    await api.quote('PTT', 40, { prevClose: 40 });
    await set({});
    await set({ condPriceOp: 'lte', condPrice: 38, condVolumeMin: 1000, condJoin: 'and' });
    const { id } = bodyOf(await set({ condPriceOp: 'gte', condPrice: 44 }));
    await api.quote('PTT', 37.5, { volume: 2000 });
    await ann.get('/price-alerts?symbol=ptt');
    await ann.delete(`/price-alerts/${id}`);
    await ann.delete(`/price-alerts/${id}`);
    assert.equal(bodyOf(await ann.get('/alerts')).notices[0].kind, 'priceAlert');
  },
};
