import assert from 'node:assert/strict';
import { bodyOf } from '../../backend/tests/support/client.js';

export default {
  async 'news is published, told to a watcher, and read with the calendar'(api) {
    const ann = await api.newUser({ locale: 'th' });
    await ann.put('/watchlist/TU');
    await api.step({
      news: [
        { kind: 'economy', tone: 'bad' },
        { kind: 'results', symbol: 'TU', tone: 'good' },
      ],
      dividends: [{ symbol: 'TU', perShare: 0.3 }],
    });
    const { items, next } = bodyOf(await ann.get('/news?affecting=TU&limit=3'));
    assert.deepEqual(
      items.map(({ kind }) => kind),
      ['results', 'economy', 'dividend'],
    );
    await ann.get(`/news?symbols=TU,PTT&kind=results&cursor=${next}`);
    for (const path of ['/calendar', '/quotes/TU', '/quotes/TU/candles?range=LIVE'])
      await ann.get(path);
    assert.equal(bodyOf(await ann.get('/alerts')).notices.length, 2);
  },
};
