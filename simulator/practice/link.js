// Stands where the server would for the room's own store: see store/index.js.

import { boardOf } from '../../rules/live/board.js';
import { TOPICS } from '../../rules/live/topics.js';
import { Refusal } from '../../rules/refusal.js';
import { asSent } from '../dispatch.js';

export function createLink(room, { localeNow, onMove }) {
  const { world, you } = room.stage;
  const listeners = new Set();
  let told = {};

  // Each topic with something that differs whenever the topic has changed.
  function signsNow() {
    const { cash } = world.portfolios.get(you.id);
    const waiting = world.unfilled.filter(({ portfolioId }) => portfolioId === you.id);
    const own = [cash, ...waiting.map(({ _id, status }) => _id + status)].join();
    const notice = world.notices.at(-1)?._id;
    return {
      ...Object.fromEntries(TOPICS.map((topic) => [topic, `${own} ${room.day()}`])),
      PriceAlerts: notice,
      Alerts: `${notice} ${world.alerts.at(-1)?._id}`,
      News: world.market.state.newsCount,
      Drifting: room.stage.ticks,
    };
  }

  const send = (message) => listeners.forEach((listener) => listener(message));

  return {
    async request(request) {
      const locale = localeNow();
      try {
        const answer = await room.request(request, locale);
        if ((request.method ?? 'get') !== 'get') {
          send({ changed: TOPICS });
          onMove();
        }
        return { data: asSent(answer ?? { ok: true }) };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { status, code, field, params } = error;
        const message = world.translate(locale, `errors.${code}`, params);
        return { error: { status, code, field, message } };
      }
    },

    listen(listener) {
      listeners.add(listener);
      listener({ board: boardOf(world.market) });
      return () => listeners.delete(listener);
    },

    /** Tells the screens of the ticks since the last time. */
    publish() {
      const signs = signsNow();
      const changed = Object.keys(signs).filter((topic) => signs[topic] !== told[topic]);
      told = signs;
      if (changed.length > 0) send({ board: boardOf(world.market), changed });
    },
  };
}
