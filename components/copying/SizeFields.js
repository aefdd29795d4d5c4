import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { buyAmount } from '../../rules/copying/sizeBuy';
import { toBaht, toSatang } from '../../rules/money';
import { useGetPortfolioQuery } from '../../store/portfolioApi';
import AppText from '../ui/AppText';
import Field from '../ui/Field';
import Row from '../ui/Row';
import Segmented from '../ui/Segmented';
import Stack from '../ui/Stack';
import { usesAmount } from './followForm';

const WAYS = ['allocation', 'amount'];
const HALF = { flex: 1 };

/** How much is copied: a share of cash for each trade, or an amount. `settings` are those typed. */
export default function SizeFields({ form, settings, canChoose }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cash = useGetPortfolioQuery().data?.availableCash;
  const whole = (baht) => format.bahtShort(Math.floor(baht));
  const field = (name, props) => (
    <Field numeric label={t(`follow.${name}`)} {...props} {...form.field(name)} />
  );

  function help() {
    const { allocationPct, perTradeCapThb } = settings;
    if (cash === undefined) return null;
    if (usesAmount(form.values)) return t('follow.amountHelp', { cash: whole(cash) });
    if (!allocationPct || !perTradeCapThb) return null;
    const next = buyAmount(
      { allocationPct, perTradeCap: toSatang(perTradeCapThb) },
      toSatang(cash),
    );
    return t('follow.nextBuy', { amount: whole(toBaht(next)), cash: whole(cash) });
  }

  return (
    <Stack gap={6}>
      {canChoose && (
        <Segmented
          label={t('follow.way')}
          options={WAYS.map((value) => ({ value, label: t(`follow.ways.${value}`) }))}
          value={form.values.way}
          onChange={(way) => form.set('way', way)}
        />
      )}
      {usesAmount(form.values) ? (
        field('amountThb', { prefix: '฿' })
      ) : (
        <Row gap={12} align="flex-start">
          {field('allocationPct', { suffix: '%', style: HALF })}
          {field('perTradeCapThb', { prefix: '฿', style: HALF })}
        </Row>
      )}
      <AppText variant="caption" tone="muted">
        {help()}
      </AppText>
    </Stack>
  );
}
