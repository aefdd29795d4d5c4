import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { sumOf } from '../../rules/lists.js';
import { toBaht, toSatang } from '../../rules/money';
import { toneOf } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Figures from '../ui/Figures';

const total = (amounts) => toBaht(sumOf(amounts, toSatang));

/** What copying has earned since the last reset. `past` is the profit of the follows that ended. */
export default function CopyingTotal({ follows, past }) {
  const { t } = useTranslation();
  const format = useFormat();
  const parts = { current: total(follows.map(({ profit }) => profit)), past };

  return (
    <Card lead testID="copy-profit">
      <AppText variant="label" tone="teal">
        {t('follows.totalProfit')}
      </AppText>
      <Change kind="baht" variant="display" value={total(Object.values(parts))} />
      {past !== 0 && (
        <Figures
          items={Object.entries(parts).map(([part, profit]) => ({
            label: t(`follows.totals.${part}`),
            value: format.signedBaht(profit),
            tone: toneOf(profit),
          }))}
        />
      )}
    </Card>
  );
}
