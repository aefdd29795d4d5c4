// News in words. The texts are long, so only what answers a request imports this.
import aboutEn from '../../locales/news/companies.en.js';
import aboutTh from '../../locales/news/companies.th.js';
import headlinesEn from '../../locales/news/headlines.en.js';
import headlinesTh from '../../locales/news/headlines.th.js';
import { bahtText } from '../money.js';
import { TICKERS } from '../tickers.js';

const ABOUT = { en: aboutEn, th: aboutTh };
const HEADLINES = { en: headlinesEn, th: headlinesTh };

export const aboutCompany = (symbol, locale) => ABOUT[locale][symbol];

/** Takes one choice after another out of an item's `story`, the same ones in every language. */
function chooser(story) {
  let left = story;
  return (list) => {
    const chosen = list[left % list.length];
    left = Math.floor(left / list.length);
    return chosen;
  };
}

function topicsOf({ kind, sector, symbol }, texts) {
  if (kind === 'economy') return texts.economyTopics;
  const { gains, costs } = texts.sectorTopics[sector];
  return kind === 'sector' ? { gains, costs } : { costs, ...texts.companyTopics[symbol] };
}

/** A frame for the kind and tone of news, around a topic that fits the company or its sector. */
function templateOf(item, texts, choose) {
  const { kind, tone } = item;
  if (kind === 'dividend') return texts.dividend;
  if (kind === 'results') return choose(texts.results[tone]);
  const side = choose(['gains', 'gains', 'costs']);
  return choose(texts[kind][side][tone]).replace('{topic}', choose(topicsOf(item, texts)[side]));
}

export function headlineOf(item, locale) {
  const texts = HEADLINES[locale];
  const choose = chooser(item.story);
  const template = templateOf(item, texts, choose);
  const values = {
    symbol: item.symbol,
    sector: TICKERS.find(({ sectorEn }) => sectorEn === item.sector)?.[texts.sectorName],
    // Bigger news has a bigger figure.
    pct: Math.abs(
      item.surprisePct ?? Math.round(Math.abs(item.movePct ?? 3) * 2) + choose([2, 3, 4]),
    ),
    perShare: item.perShare && bahtText(item.perShare),
  };
  const text = template.replace(/{(\w+)}/g, (match, name) => values[name]);
  return `${texts.simulated} ${text[0].toUpperCase()}${text.slice(1)}`;
}
