import { TOPICS } from '../../../rules/live/topics.js';
import { OWN_TOPICS, REVOKING_FACTS, SHARED_TOPICS, URGENT_FACTS } from './topics.js';

/** Passes on to the open apps what the bus tells. */
export function relayFacts({ bus, config, market }, listeners) {
  for (const [fact, topics] of Object.entries(OWN_TOPICS)) {
    const urgent = URGENT_FACTS.includes(fact);
    // The `ids` of raised alerts are the alerts' own.
    bus.on(fact, ({ ids = [], followerIds = ids }) =>
      listeners.tell(topics, { ids: followerIds, urgent }),
    );
  }
  for (const [fact, topics] of Object.entries(SHARED_TOPICS)) {
    bus.on(fact, () => listeners.tell(topics));
  }
  bus.on(REVOKING_FACTS, ({ ids }) => listeners.checkTokens(ids));

  let newsCount = market.state?.newsCount;
  bus.on('marketMoved', () => {
    listeners.sendBoard();
    if (market.state.newsCount !== newsCount) listeners.tell(['News']);
    ({ newsCount } = market.state);
  });
  // A step may stand for any length of time.
  if (config.marketMode === 'scripted')
    bus.on('stepTaken', () => listeners.tell(TOPICS, { urgent: true }));

  bus.on('factsMissed', () => {
    listeners.checkTokens();
    listeners.tell(TOPICS);
  });
}
