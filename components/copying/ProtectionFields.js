import { useTranslation } from 'react-i18next';
import Badge from '../ui/Badge';
import Field from '../ui/Field';
import SwitchRow from '../ui/SwitchRow';
import Folded from './Folded';
import { LIMITS, usesAmount } from './followForm';

export default function ProtectionFields({ form }) {
  const { t } = useTranslation();
  const { values, errors } = form;
  const limits = LIMITS.filter((name) => values[name]).length;
  const count = limits + (values.keepOwnShares && !usesAmount(values) ? 1 : 0);

  const words = (name) => ({ label: t(`follow.${name}`), help: t(`follow.${name}Help`) });
  const field = (name, affix) => (
    <Field
      numeric
      placeholder={t('follow.off')}
      {...words(name)}
      {...affix}
      {...form.field(name)}
    />
  );
  const toggle = (name) => (
    <SwitchRow {...words(name)} value={values[name]} onChange={(on) => form.set(name, on)} />
  );

  return (
    <Folded
      icon="shield-check-outline"
      title={t('follow.protections')}
      wanted={form.changed ? LIMITS.some((name) => errors[name]) : limits > 0}
      summary={
        <Badge
          tone={count > 0 ? 'teal' : 'dim'}
          label={count > 0 ? t('follow.protectionsOn', { number: count }) : t('follow.off')}
        />
      }
    >
      {field('lossLimitThb', { prefix: '฿' })}
      {values.lossLimitThb !== '' && toggle('sellOnLossLimit')}
      {field('budgetThb', { prefix: '฿' })}
      {field('maxPriceMovePct', { suffix: '%' })}
      {!usesAmount(values) && toggle('keepOwnShares')}
    </Folded>
  );
}
