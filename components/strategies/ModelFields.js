import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { THRESHOLD } from '../../rules/strategies/terms';
import { useGetStrategyModelsQuery } from '../../store/strategiesApi';
import AppText from '../ui/AppText';
import QueryState from '../ui/QueryState';
import Slider from '../ui/Slider';
import Stack from '../ui/Stack';
import ModelCard from './ModelCard';

const POLL_WHILE_TRAINING_MS = 1500;

export default function ModelFields({ form }) {
  const { t } = useTranslation();
  const { modelVersion, threshold } = form.values;
  const [training, setTraining] = useState(true);
  const query = useGetStrategyModelsQuery(undefined, {
    pollingInterval: training ? POLL_WHILE_TRAINING_MS : 0,
  });
  const anyTraining = query.data?.items.some(({ status }) => status === 'training') ?? true;
  if (anyTraining !== training) setTraining(anyTraining);

  return (
    <>
      <QueryState query={query}>
        {({ items }) => (
          <Stack gap={8} role="radiogroup" aria-label={t('strategies.kinds.ai')}>
            {items.map((model) => (
              <ModelCard
                key={model.modelVersion}
                model={model}
                threshold={threshold}
                chosen={model.modelVersion === modelVersion}
                onChoose={() => form.set('modelVersion', model.modelVersion)}
              />
            ))}
          </Stack>
        )}
      </QueryState>
      <AppText variant="caption" tone="muted">
        {t('strategies.modelHelp')}
      </AppText>
      <Slider
        {...THRESHOLD}
        step={0.01}
        label={t('strategies.threshold')}
        value={threshold}
        format={(value) => value.toFixed(2)}
        onChange={(value) => form.set('threshold', value)}
      />
      <AppText variant="caption">
        {t('strategies.modelActs', { percent: Math.round(threshold * 100) })}
      </AppText>
    </>
  );
}
