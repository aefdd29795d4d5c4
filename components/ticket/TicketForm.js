import AttachedExits from './AttachedExits';
import ConditionInputs from './ConditionInputs';
import Consequences from './Consequences';
import FillLimit from './FillLimit';
import Likelihood from './Likelihood';
import NoteInput from './NoteInput';
import QuantityInput from './QuantityInput';
import ReadBack from './ReadBack';
import Sentence from './Sentence';
import TicketCard from './TicketCard';
import TicketField from './TicketField';
import ValidityInput from './ValidityInput';

/** The ticket in the order that one decides: at what price, how many, for how long, and what then. */
export default function TicketForm({ ticket, quote, pinned, onReveal }) {
  const { side, type } = ticket.form;
  const { isComplete, protects } = ticket.review;

  return (
    <>
      {type !== 'market' && (
        <TicketCard>
          {type === 'limit' ? (
            <TicketField ticket={ticket} name="limitPrice" />
          ) : (
            <ConditionInputs ticket={ticket} />
          )}
          {isComplete && <Likelihood ticket={ticket} />}
        </TicketCard>
      )}
      <QuantityInput ticket={ticket} />
      {!pinned.sentence && <Sentence ticket={ticket} />}
      {!pinned.consequences && <Consequences ticket={ticket} />}
      {type !== 'market' && <ValidityInput ticket={ticket} />}
      {side === 'buy' && <AttachedExits ticket={ticket} onOpen={onReveal} />}
      {type === 'conditional' && !protects && <FillLimit ticket={ticket} />}
      <NoteInput ticket={ticket} />
      {isComplete && <ReadBack ticket={ticket} quote={quote} />}
    </>
  );
}
