import { useTranslation } from 'react-i18next';
import useProfile from '../../hooks/useProfile';
import { MAX_NOTE } from '../../rules/orders/validation';
import Field from '../ui/Field';

export default function NoteInput({ ticket }) {
  const { t } = useTranslation();
  const { isMaster } = useProfile();
  const { note } = ticket.form;
  const count = note && ` · ${[...note.trim()].length}/${MAX_NOTE}`;

  return (
    <Field
      label={t('ticket.why')}
      placeholder={t('ticket.whyExample')}
      help={`${t(isMaster ? 'ticket.whyIsShown' : 'ticket.whyIsKept')}${count}`}
      autoCapitalize="sentences"
      autoCorrect
      value={note}
      error={ticket.errorOf('note')}
      onChangeText={(text) => ticket.change({ note: text })}
    />
  );
}
