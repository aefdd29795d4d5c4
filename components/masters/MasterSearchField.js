import { useTranslation } from 'react-i18next';
import Field from '../ui/Field';

export default function MasterSearchField(props) {
  const { t } = useTranslation();
  const label = t('masters.search');
  return (
    <Field hideLabel icon="magnify" label={label} placeholder={label} maxLength={40} {...props} />
  );
}
