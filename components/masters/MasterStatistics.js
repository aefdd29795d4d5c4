import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { DAY } from '../../rules/calendar';
import { toneOf } from '../../styles/theme';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Figures from '../ui/Figures';
import KeyValue from '../ui/KeyValue';
import SectionTitle from '../ui/SectionTitle';
import { riskTone } from './RiskBadge';

export default function MasterStatistics({ master }) {
  const { t } = useTranslation();
  const format = useFormat();
  const explained = (name) => ({
    label: t(`masterProfile.${name}`),
    hint: t(`masterProfile.${name}Hint`),
  });

  return (
    <>
      <SectionTitle title={t('masterProfile.riskTitle', { days: master.returnDays })} />
      <Card>
        <KeyValue
          {...explained('riskScore')}
          value={`${master.riskScore} / 10`}
          tone={riskTone(master.riskScore)}
        />
        <KeyValue
          {...explained('maxDrawdown')}
          value={format.signedPercent(master.maxDrawdownPct)}
        />
        <KeyValue {...explained('sharpe')} value={format.price(master.sharpe)} />
      </Card>

      <SectionTitle
        title={t('masterProfile.tradingTitle', { date: format.date(master.recordSince) })}
        hint={t('masterProfile.winRateHint')}
      />
      <Card>
        <Figures
          items={[
            { label: t('masters.sort.winRate'), value: format.percent(master.winRate, 0) },
            {
              label: t('masterProfile.positionsWon'),
              value: format.percent(master.positionsWonPct, 0),
            },
            {
              label: t('masterProfile.openLoss'),
              value: format.bahtShort(Math.round(master.unrealizedLoss)),
              tone: master.unrealizedLoss < 0 ? 'down' : undefined,
            },
          ]}
        />
        <Divider />
        <KeyValue
          label={t('masterProfile.closingTrades')}
          value={format.number(master.closingTrades)}
        />
        <KeyValue {...explained('profitFactor')} value={format.price(master.profitFactor)} />
        <KeyValue
          label={t('masterProfile.holdingTime')}
          value={format.duration(master.averageHoldingDays * DAY)}
        />
        <KeyValue
          label={t('masterProfile.fees')}
          value={format.bahtShort(Math.round(master.fees))}
        />
        <KeyValue label={t('masterProfile.nav')} value={format.bahtShort(Math.round(master.nav))} />
        <KeyValue
          label={t('masterProfile.totalReturn')}
          value={format.signedPercent(master.totalReturnPct)}
          tone={toneOf(master.totalReturnPct)}
        />
      </Card>

      <SectionTitle
        title={t('masterProfile.followersTitle')}
        hint={t('masterProfile.followersHint')}
      />
      <Card>
        <Figures
          items={[
            { label: t('masters.sort.followers'), value: format.number(master.followers) },
            { label: t('masterProfile.copies'), value: format.number(master.copies) },
            {
              label: t('masterProfile.profit'),
              value: format.signedBaht(master.followersProfit),
              tone: toneOf(master.followersProfit),
            },
          ]}
        />
      </Card>
    </>
  );
}
