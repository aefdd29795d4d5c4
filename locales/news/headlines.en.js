// The companies are real and the news is not: keep to sales, costs, orders and rates. Each list is
// in the same order in both languages.
import * as topics from './topics.en.js';

export default {
  ...topics,
  simulated: '[Simulated]',
  sectorName: 'sectorEn',
  dividend: '{symbol} goes XD and pays ฿{perShare} a share',
  results: {
    good: [
      '{symbol} quarterly profit beats the estimate by {pct}%',
      '{symbol} earns {pct}% more than expected this quarter',
      '{symbol} results come in {pct}% above the estimate',
    ],
    bad: [
      '{symbol} quarterly profit misses the estimate by {pct}%',
      '{symbol} earns {pct}% less than expected this quarter',
      '{symbol} results come in {pct}% below the estimate',
    ],
  },
  company: {
    gains: {
      good: [
        '{symbol} reports a rise of {pct}% in {topic}',
        '{symbol} raises its target for {topic}',
        '{symbol} confirms {topic} {pct}% ahead of plan',
      ],
      bad: [
        '{symbol} reports a fall of {pct}% in {topic}',
        '{symbol} lowers its target for {topic}',
        '{symbol} confirms {topic} {pct}% behind plan',
      ],
    },
    costs: {
      good: ['{symbol} cuts {topic} by {pct}%', '{symbol} confirms lower {topic} for the year'],
      bad: ['{symbol} reports {topic} up {pct}%', '{symbol} confirms higher {topic} for the year'],
    },
  },
  rumour: {
    gains: {
      good: [
        'Rumour: {symbol} may report a jump in {topic}',
        'Unconfirmed talk of stronger {topic} at {symbol}',
      ],
      bad: [
        'Rumour: {symbol} may report a dip in {topic}',
        'Unconfirmed talk of weaker {topic} at {symbol}',
      ],
    },
    costs: {
      good: ['Rumour: {symbol} may cut {topic}'],
      bad: ['Rumour: {symbol} may face higher {topic}'],
    },
  },
  sector: {
    gains: {
      good: [
        '{sector}: {topic} up {pct}% on last year',
        '{sector}: a brighter outlook for {topic}',
        '{sector}: {topic} {pct}% above forecasts',
      ],
      bad: [
        '{sector}: {topic} down {pct}% on last year',
        '{sector}: a weaker outlook for {topic}',
        '{sector}: {topic} {pct}% below forecasts',
      ],
    },
    costs: {
      good: ['{sector}: {topic} ease by {pct}%', '{sector}: lower {topic} help margins'],
      bad: ['{sector}: {topic} climb by {pct}%', '{sector}: higher {topic} squeeze margins'],
    },
  },
  economy: {
    gains: {
      good: [
        '{topic} up {pct}% on last year',
        'The market rises on strong {topic}',
        '{topic} {pct}% above forecasts',
      ],
      bad: [
        '{topic} down {pct}% on last year',
        'The market slips on weak {topic}',
        '{topic} {pct}% below forecasts',
      ],
    },
    costs: {
      good: ['{topic} ease by {pct}%', 'The market rises on lower {topic}'],
      bad: ['{topic} climb by {pct}%', 'The market slips on higher {topic}'],
    },
  },
};
