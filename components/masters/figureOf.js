import { PERIOD_DAYS } from '../../rules/masters/periods';
import { toneOf } from '../../styles/theme';
import { shownSkill } from './masterText';

/** The figure that a Master is ranked by: `{value, tone, caption}`. */
export default function figureOf(master, { sort, period }, { t, format }) {
  const gain = format.signedPercent(master.returnPct);
  // A short record shows its length, so that it is not read as the whole period.
  const withLength = (text) =>
    master.returnDays < PERIOD_DAYS[period]
      ? `${text} ${t('masters.inDays', { days: master.returnDays })}`
      : text;
  const lead = withLength(t('masters.lead', { lead: format.signedPercent(master.leadPct, 1) }));

  switch (sort) {
    case 'skill':
      return { value: format.number(shownSkill(master)), tone: 'gold', caption: lead };
    case 'winRate':
      return {
        value: format.percent(master.winRate, 0),
        tone: 'gold',
        caption:
          master.positionsWonPct === null
            ? t('masters.noPositionClosed')
            : t('masters.positionsWon', { rate: format.percent(master.positionsWonPct, 0) }),
      };
    case 'followers':
      return { value: format.number(master.followers), tone: 'gold', caption: lead };
    case 'drawdown':
      return { value: format.signedPercent(master.maxDrawdownPct), tone: 'gold', caption: lead };
    case 'followersProfit':
      return {
        value: format.signedBaht(master.followersProfit),
        tone: toneOf(master.followersProfit),
        caption: t('masters.followers', { count: master.followers }),
      };
    default:
      return { value: gain, tone: toneOf(master.returnPct), caption: lead };
  }
}
