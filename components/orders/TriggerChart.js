import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import { exitArmedBy, fillRangeOf, levelsOf } from '../../rules/ticket/progress';
import { draftOf, highWaterFromApi, quoteFromApi } from '../../rules/ticket/terms';
import { useGetCandlesQuery } from '../../store/marketApi';
import LineChart from '../charts/LineChart';

const LEVEL_TONES = {
  limit: 'gold',
  price: 'gold',
  stopLoss: 'down',
  trailing: 'down',
  takeProfit: 'up',
};

function levelsToDraw(order, quote) {
  const draft = draftOf(order);
  const exit = exitArmedBy(draft);
  return [
    ...levelsOf(draft, highWaterFromApi(order, quote)),
    ...(exit ? levelsOf(exit, fillRangeOf(draft, quoteFromApi(quote)).high) : []),
  ];
}

function Chart({ symbol, quote, levels }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data } = useGetCandlesQuery({ symbol, range: '1W' });
  const closed = (data?.items ?? []).slice(0, -1);
  const points = [...closed, { close: quote.last }].map(({ close }, x) => ({ x, y: close }));
  const timeOf = (x) => closed[Math.round(x)]?.at ?? quote.at;

  const markers = levels.map(({ name, price }) => ({
    y: toBaht(price),
    label: `${t(`orders.levels.${name}`)} ${format.price(toBaht(price))}`,
    color: LEVEL_TONES[name],
  }));

  return (
    <LineChart
      label={t('orders.chart', { symbol })}
      height={150}
      series={[{ points, color: 'accent', area: true }]}
      markers={markers}
      formatY={format.price}
      formatX={(x) => format.day(timeOf(x))}
    />
  );
}

/** The past week's price, with a line at each price that the order acts on. */
export default function TriggerChart({ order, quote }) {
  const levels = levelsToDraw(order, quote);
  return levels.length > 0 ? <Chart symbol={order.symbol} quote={quote} levels={levels} /> : null;
}
