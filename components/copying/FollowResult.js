import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Figures from '../ui/Figures';
import Hint from '../ui/Hint';
import Row from '../ui/Row';
import FundsSheet from './FundsSheet';

function Funds({ follow }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [open, setOpen] = useState(false);
  const figure = (name) => ({ label: t(`follows.${name}`), value: format.baht(follow[name]) });
  return (
    <>
      <Figures items={[figure('value'), figure('cash')]} />
      <Button
        small
        needsNetwork
        variant="secondary"
        title={t('funds.action')}
        onPress={() => setOpen(true)}
      />
      {open && <FundsSheet follow={follow} onClose={() => setOpen(false)} />}
    </>
  );
}

/** What a follow has earned, and the funds of one that has an amount. */
export default function FollowResult({ follow }) {
  const { t } = useTranslation();
  const way = follow.amountThb === null ? 'allocation' : 'amount';
  return (
    <Card lead testID="copy-profit">
      <Row between>
        <AppText variant="label" tone="teal">
          {t('follows.profitAfterFees')}
        </AppText>
        <Row gap={6}>
          <Change pill value={follow.returnPct} />
          <Hint title={t('follows.returnPct')} text={t(`follows.returnHint.${way}`)} />
        </Row>
      </Row>
      <Change kind="baht" variant="display" value={follow.profit} />
      {follow.cash !== null && <Funds follow={follow} />}
    </Card>
  );
}
