import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { EXIT_KINDS } from '../../rules/ticket/form';
import { attachExit } from '../../rules/ticket/shortcuts';
import SwitchRow from '../ui/SwitchRow';
import Choice from './Choice';
import ExitInputs from './ExitInputs';
import TicketCard from './TicketCard';

/** `onOpen(y)` is called with the card's place once it has grown, to bring its fields into view. */
export default function AttachedExits({ ticket, onOpen }) {
  const { t } = useTranslation();
  const { form, change } = ticket;
  const isOpening = useRef(false);

  function toggle(isOn) {
    isOpening.current = isOn;
    change(attachExit(form, isOn ? 'bracket' : null));
  }

  function onLayout({ nativeEvent }) {
    if (isOpening.current) onOpen(nativeEvent.layout.y);
    isOpening.current = false;
  }

  return (
    <TicketCard testID="ticket-exits" onLayout={onLayout}>
      <SwitchRow
        label={t('ticket.attach')}
        help={t('ticket.attachHelp')}
        value={form.attach !== null}
        onChange={toggle}
      />
      {form.attach !== null && (
        <>
          <Choice
            ticket={ticket}
            name="attach"
            values={EXIT_KINDS}
            onChange={(kind) => change(attachExit(form, kind))}
          />
          <ExitInputs ticket={ticket} kind={form.attach} />
        </>
      )}
    </TicketCard>
  );
}
