import { WINDOW_DAYS } from '../../rules/masters/record';
import { toneOf } from '../../styles/theme';

/** The figure that a Master is ranked by: `{value, tone, caption}`. */
export default function figureOf(master, sort, { t, format }) {
  const gain = format.signedPercent(master.returnPct);
  // A short record shows its length, so that it is not read as three months.
  const length =
    master.returnDays < WINDOW_DAYS && t('masters.inDays', { days: master.returnDays });
  const gainCaption = length ? `${gain} ${length}` : gain;

  switch (sort) {
    case 'winRate':
      return {
        value: format.percent(master.winRate, 0),
        tone: 'gold',
        caption: t('masters.closingTrades', { number: format.number(master.closingTrades) }),
      };
    case 'followers':
      return { value: format.number(master.followers), tone: 'gold', caption: gainCaption };
    case 'drawdown':
      return {
        value: format.signedPercent(master.maxDrawdownPct),
        tone: 'gold',
        caption: gainCaption,
      };
    case 'followersProfit':
      return {
        value: format.signedBaht(master.followersProfit),
        tone: toneOf(master.followersProfit),
        caption: t('masters.followers', { count: master.followers }),
      };
    default:
      return {
        value: gain,
        tone: toneOf(master.returnPct),
        caption: length || t('masters.winsOf', { rate: format.percent(master.winRate, 0) }),
      };
  }
}
