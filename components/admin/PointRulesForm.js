import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import useToast from '../../hooks/useToast';
import { changedFields } from '../../rules/changedFields';
import { STREAK_DAYS } from '../../rules/pointRules';
import { parseQuantity } from '../../rules/typedInput';
import { useSavePointRulesMutation } from '../../store/adminApi';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import DiscardGuard from '../ui/DiscardGuard';
import Field from '../ui/Field';
import Stack from '../ui/Stack';

const AMOUNTS = ['trade', 'tradeDailyCap', 'copied', 'streak'];
// Named as the server names them in a refusal.
const RANKS = ['ranks.0', 'ranks.1', 'ranks.2'];

const textsOf = (rules) =>
  Object.fromEntries([
    ...AMOUNTS.map((name) => [name, String(rules[name])]),
    ...RANKS.map((name, index) => [name, String(rules.ranks[index])]),
  ]);

const rulesOf = (texts) => ({
  ...Object.fromEntries(AMOUNTS.map((name) => [name, parseQuantity(texts[name]).value])),
  ranks: RANKS.map((name) => parseQuantity(texts[name]).value),
});

export default function PointRulesForm({ rules }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [save] = useSavePointRulesMutation();
  const form = useForm(textsOf(rules));
  const read = (name) => parseQuantity(form.values[name]);

  async function submit() {
    const unreadable = [...AMOUNTS, ...RANKS].filter((name) => read(name).code);
    form.setErrors(
      Object.fromEntries(unreadable.map((name) => [name, t(`errors.${read(name).code}`)])),
    );
    if (unreadable.length > 0) return;

    const changes = changedFields(rulesOf(form.opened), rulesOf(form.values));
    if (await form.submit(() => save(changes).unwrap())) toast(t('admin.rulesSaved'));
  }

  const field = (name, label) => (
    <Field key={name} label={label} numeric keyboardType="number-pad" {...form.field(name)} />
  );

  return (
    <Stack>
      <AppText tone="muted">{t('admin.rulesHelp')}</AppText>
      {AMOUNTS.map((name) => field(name, t(`admin.rules.${name}`, { days: STREAK_DAYS })))}
      {RANKS.map((name, index) => field(name, t('admin.rules.rank', { rank: index + 1 })))}
      <Banner tone="down" text={form.error} />
      <Button title={t('common.save')} onPress={submit} loading={form.busy} needsNetwork />
      <DiscardGuard unsaved={form.changed} message={t('admin.discardRules')} />
    </Stack>
  );
}
