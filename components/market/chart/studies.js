import { indicators } from '../../../rules/strategies/indicators';

/** The lines that can be laid over a chart. They are the ones that strategies trade on. */
export const STUDIES = {
  sma20: { indicator: 'sma', period: 20, tone: 'gold' },
  ema50: { indicator: 'ema', period: 50, tone: 'teal' },
  rsi14: { indicator: 'rsi', period: 14, tone: 'accent' },
};

export const studyName = ({ indicator, period }) => `${indicator.toUpperCase()} ${period}`;

/** Each chosen study with its `values`, one for each candle. `earlier` closes warm it up. */
export function studiesOf(chosen, candles, earlier) {
  const closes = [...earlier, ...candles.map(({ close }) => close)];
  return chosen.map((name) => {
    const { indicator, period } = STUDIES[name];
    return {
      ...STUDIES[name],
      values: indicators[indicator](closes, period).slice(earlier.length),
    };
  });
}
