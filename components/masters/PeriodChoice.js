import { useTranslation } from 'react-i18next';
import { PERIODS } from '../../rules/masters/periods';
import Segmented from '../ui/Segmented';

export default function PeriodChoice(props) {
  const { t } = useTranslation();
  return (
    <Segmented
      small
      label={t('masters.period')}
      options={PERIODS.map((value) => ({ value, label: t(`masters.periods.${value}`) }))}
      {...props}
    />
  );
}
