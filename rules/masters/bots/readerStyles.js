// The bots that read the news, each in its own way. styles.js explains the fields.

import { sumOf } from '../../lists.js';
import { ifItHoldsOnVolume, onADip } from './entries.js';
import { STORY_DAYS } from './sight.js';

/** Rates a share whose latest confirmed story is good and at most `days` old, and no other. */
const ifGoodWithin = (days, rate) => (sight, symbol) => {
  const [story] = sight.confirmed(symbol);
  return story?.good && story.age <= days ? rate(story, sight, symbol) : null;
};

const freshest = ({ age }) => -age;
const ofKind = (kind, rate) => (story) => (story.item.kind === kind ? rate(story) : null);

/** Good stories less bad ones, each counting for less as it ages. */
const balanceOf = (sight, symbol) =>
  sumOf(sight.confirmed(symbol), ({ good, age }) => (good ? 1 : -1) * (1 - age / STORY_DAYS));

function whenTheStoryEnds(sight, symbol) {
  const [story] = sight.confirmed(symbol);
  if (!story) return 'newsOld';
  return story.good ? null : 'badNews';
}

const reader = (style) => ({ invested: 0.98, leaves: whenTheStoryEnds, ...style });

export const READER_STYLES = {
  goodNews: reader({
    names: { en: 'Good News Bot', th: 'บอทข่าวดี' },
    score: ifGoodWithin(10, freshest),
    slots: 8,
    stopLoss: 0.12,
  }),
  results: reader({
    names: { en: 'Results Bot', th: 'บอทผลประกอบการ' },
    score: ifGoodWithin(
      15,
      ofKind('results', ({ item }) => item.surprisePct ?? 0),
    ),
    slots: 6,
    stopLoss: 0.12,
  }),
  companyNews: reader({
    names: { en: 'Company News Bot', th: 'บอทข่าวบริษัท' },
    score: ifGoodWithin(12, ofKind('company', freshest)),
    slots: 8,
    stopLoss: 0.1,
  }),
  bigSurprise: reader({
    names: { en: 'Big Surprise Bot', th: 'บอทข่าวใหญ่' },
    score: ifGoodWithin(8, ({ age }, sight, symbol) => sight.change(symbol, age + 1)),
    slots: 5,
    stopLoss: 0.15,
  }),
  wideNet: reader({
    names: { en: 'Wide Net Bot', th: 'บอทหว่านแห' },
    score: ifGoodWithin(20, freshest),
    slots: 16,
    stopLoss: 0.15,
  }),
  calmNews: reader({
    names: { en: 'Calm Reader Bot', th: 'บอทอ่านข่าวใจเย็น' },
    score: ifGoodWithin(10, (story, sight, symbol) => -sight.swing(symbol, 30)),
    slots: 10,
    stopLoss: 0.1,
  }),
  newsTally: reader({
    names: { en: 'News Tally Bot', th: 'บอทนับข่าว' },
    score: ifGoodWithin(15, (story, sight, symbol) => balanceOf(sight, symbol)),
    slots: 8,
    stopLoss: 0.15,
  }),
  volumeCheck: reader({
    names: { en: 'Volume Check Bot', th: 'บอทเช็กวอลุ่ม' },
    score: ifGoodWithin(6, freshest),
    entry: ifItHoldsOnVolume,
    slots: 8,
    stopLoss: 0.1,
  }),
  patient: reader({
    names: { en: 'Patient Reader Bot', th: 'บอทรอย่อ' },
    score: ifGoodWithin(8, freshest),
    entry: onADip,
    slots: 10,
    stopLoss: 0.12,
  }),
  busyReader: {
    names: { en: 'Busy Reader Bot', th: 'บอทเกาะข่าว' },
    score(sight, symbol) {
      const balance = balanceOf(sight, symbol);
      return balance > 0 ? balance - 10 * sight.change(symbol, 2) : null;
    },
    pieces: 28,
    piecesAShare: 3,
    invested: 0.95,
    whySold: 'trim',
  },
};
