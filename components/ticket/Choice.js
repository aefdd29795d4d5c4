import { useTranslation } from 'react-i18next';
import { CHOICES } from '../../rules/ticket/form';
import Segmented from '../ui/Segmented';
import Control from './Control';

/** One of the ticket's small either-or choices. */
export default function Choice({ ticket, name, values = CHOICES[name], onChange }) {
  const { t } = useTranslation();
  return (
    <Control name={name}>
      <Segmented
        small
        label={t(`ticket.fields.${name}`)}
        options={values.map((value) => ({ value, label: t(`ticket.choices.${value}`) }))}
        value={ticket.form[name]}
        onChange={onChange ?? ((value) => ticket.change({ [name]: value }))}
      />
    </Control>
  );
}
