import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { sumOf } from '../../rules/lists.js';
import { toBaht, toSatang } from '../../rules/money';
import { toneOf } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Figures from '../ui/Figures';

/** What these follows have earned together, after fees. */
export default function ProfitCard({ follows, title }) {
  const { t } = useTranslation();
  const format = useFormat();
  const total = (field) => toBaht(sumOf(follows, (follow) => toSatang(follow[field])));
  const result = (field) => ({
    label: t(`follows.${field}`),
    value: format.signedBaht(total(field)),
    tone: toneOf(total(field)),
  });

  return (
    <Card lead testID="copy-profit">
      <AppText variant="label" tone="teal">
        {title}
      </AppText>
      <Change kind="baht" variant="display" value={total('profit')} />
      <Figures
        items={[
          result('realizedPnl'),
          result('unrealizedPnl'),
          { label: t('follows.fees'), value: format.baht(total('fees')) },
        ]}
      />
    </Card>
  );
}
