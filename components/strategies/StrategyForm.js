import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import useToast from '../../hooks/useToast';
import { changedFields } from '../../rules/changedFields';
import { Refusal } from '../../rules/refusal';
import { strategyFields, strategyRequest } from '../../rules/strategies/form';
import { useSaveStrategyMutation } from '../../store/strategiesApi';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import DiscardGuard from '../ui/DiscardGuard';
import Field from '../ui/Field';
import Screen from '../ui/Screen';
import Segmented from '../ui/Segmented';
import SwitchRow from '../ui/SwitchRow';
import DeleteStrategy from './DeleteStrategy';
import ModelFields from './ModelFields';
import RuleFields from './RuleFields';

const KINDS = ['rule', 'ai'];

export default function StrategyForm({ strategy }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const [save] = useSaveStrategyMutation();
  const form = useForm(strategyFields(strategy));
  const { kind, enabled } = form.values;

  // Leaves after the render that has lifted the guard.
  const [finished, setFinished] = useState(false);
  useEffect(() => {
    if (finished) navigation.popTo('Strategies');
  }, [finished, navigation]);

  function finish(message) {
    toast(t(message));
    setFinished(true);
  }

  async function submit() {
    let request;
    try {
      request = strategyRequest(form.values);
      if (strategy)
        request = { id: strategy.id, ...changedFields(strategyRequest(form.opened), request) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      form.setErrors({ [error.field]: t(`errors.${error.code}`, error.params) });
      return;
    }
    if (await form.submit(() => save(request).unwrap())) finish('strategies.saved');
  }

  // The field at fault may be scrolled out of sight.
  const fieldNotice = Object.keys(form.errors).length > 0 && t('strategies.checkField');

  return (
    <Screen
      title={t(strategy ? 'strategies.edit' : 'strategies.new')}
      right={
        strategy && (
          <DeleteStrategy strategy={strategy} onDeleted={() => finish('strategies.deleted')} />
        )
      }
      footer={
        <>
          <Banner tone="down" text={form.error ?? fieldNotice} />
          <Button needsNetwork title={t('common.save')} loading={form.busy} onPress={submit} />
        </>
      }
    >
      <Field label={t('strategies.name')} autoCapitalize="sentences" {...form.field('name')} />
      <Field
        multiline
        label={t('strategies.symbols')}
        help={t('strategies.symbolsHelp')}
        autoCapitalize="characters"
        {...form.field('symbols')}
      />
      <Segmented
        label={t('strategies.kind')}
        options={KINDS.map((value) => ({ value, label: t(`strategies.kinds.${value}`) }))}
        value={kind}
        onChange={(value) => form.set('kind', value)}
      />
      {kind === 'rule' ? <RuleFields form={form} /> : <ModelFields form={form} />}
      <Field
        numeric
        prefix="฿"
        label={t('strategies.maxPosition')}
        help={t('strategies.maxPositionHelp')}
        {...form.field('maxPositionThb')}
      />
      <SwitchRow
        label={t('strategies.enabled')}
        value={enabled}
        onChange={(value) => form.set('enabled', value)}
      />
      <DiscardGuard message={t('strategies.discardMessage')} unsaved={!finished && form.changed} />
    </Screen>
  );
}
