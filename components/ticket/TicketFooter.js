import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import { sentenceOf } from '../orders/orderText';
import Spot from '../practice/Spot';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Figures from '../ui/Figures';
import Stack from '../ui/Stack';
import Consequences from './Consequences';
import Sentence from './Sentence';

const FIGURES = { gross: 'total', fee: 'fee', net: 'net' };

/** The live total, fee and net, which stay in view above the button. */
export default function TicketFooter({ ticket, isEdit, pinned, notice, blocker, onSend }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, review, otherOrder } = ticket;
  const failure = otherOrder
    ? t('ticket.otherStands', { sentence: sentenceOf(otherOrder, t, format) })
    : ticket.failure;

  const figures = Object.entries(FIGURES).map(([part, name]) => ({
    label: t(`orders.facts.${name}`),
    value: format.baht(review.totals && toBaht(review.totals[part])),
    testID: `ticket-${name}`,
  }));

  return (
    <Stack gap={8}>
      <Banner text={notice} />
      {pinned.sentence && (
        <Stack gap={2}>
          <Sentence ticket={ticket} />
          {pinned.consequences && <Consequences ticket={ticket} />}
        </Stack>
      )}
      <Banner tone="down" text={blocker || failure} />
      <Spot name="ticket-fee">
        <Figures items={figures} />
      </Spot>
      <Spot name="ticket-send">
        {' '}
        <Button
          needsNetwork
          testID="ticket-send"
          variant={isEdit ? 'primary' : form.side}
          title={t(`ticket.send.${isEdit ? 'edit' : form.side}`)}
          disabled={!!blocker}
          onPress={onSend}
        />
      </Spot>
    </Stack>
  );
}
