import { useTranslation } from 'react-i18next';
import { toBaht } from '../../../rules/money';
import { levelsOf } from '../../../rules/ticket/progress';
import { draftOf, highWaterFromApi } from '../../../rules/ticket/terms';
import { FILL_TONES } from './EventMarks';

const EXIT_TONES = { stopLoss: 'down', trailing: 'down', takeProfit: 'up' };

/** The chart's lines: the `most` order prices nearest to last, with the number left out. */
export default function useLevels({ quote, range, avgCost, orders, most }) {
  const { t } = useTranslation();
  const waiting = orders
    .flatMap((order) => {
      const highWater = highWaterFromApi(order, quote);
      return levelsOf(draftOf(order), highWater).map(({ name, field, price }) => ({
        id: order.id + field,
        name: t(`chart.levels.${order.side}.${name}`),
        price: toBaht(price),
        tone: EXIT_TONES[name] ?? FILL_TONES[order.side],
        ...{ order, field, highWater },
      }));
    })
    .sort((a, b) => Math.abs(a.price - quote.last) - Math.abs(b.price - quote.last));
  const fixed = [
    { id: 'prevClose', price: range === '1D' && quote.prevClose, tone: 'dim' },
    { id: 'cost', price: avgCost, tone: 'gold' },
  ]
    .filter(({ price }) => price)
    .map((level) => ({ ...level, name: t(`chart.${level.id}`) }));
  return {
    levels: [...fixed, ...waiting.slice(0, most)],
    leftOut: Math.max(0, waiting.length - most),
  };
}
