import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useOffline from '../../hooks/useOffline';
import useToast from '../../hooks/useToast';
import { useSaveStrategyMutation } from '../../store/strategiesApi';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import Stack from '../ui/Stack';
import Toggle from '../ui/Toggle';
import Touchable from '../ui/Touchable';
import LastRun from './LastRun';

function summaryOf({ kind, ruleJson, modelVersion, threshold }, t) {
  if (kind === 'rule') {
    const average = ruleJson.average?.toUpperCase();
    return t(`strategies.ruleSummaries.${ruleJson.type}`, { ...ruleJson, average });
  }
  const model = t(`strategies.models.${modelVersion}`);
  return t('strategies.modelSummary', { model, threshold: threshold.toFixed(2) });
}

export default function StrategyCard({ strategy, onEdit }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const offline = useOffline();
  const [save, { isLoading }] = useSaveStrategyMutation();
  const { id, name, kind, symbols, maxPositionThb, enabled } = strategy;

  async function setEnabled(value) {
    const { error } = await save({ id, enabled: value });
    if (error) toast(error.message, 'down');
  }

  return (
    <Card testID="strategy-card">
      <Row align="flex-start" gap={12}>
        <Touchable
          label={t('strategies.editNamed', { name })}
          style={styles.terms}
          onPress={onEdit}
        >
          <AppText variant="heading">{name}</AppText>
          <AppText variant="caption">{summaryOf(strategy, t)}</AppText>
          <AppText variant="caption" tone="muted" numberOfLines={2}>
            {symbols.join(', ')}
          </AppText>
          <Row wrap gap={6} style={styles.badges}>
            <Badge label={t(`strategies.kinds.${kind}`)} tone={kind === 'ai' ? 'accent' : 'teal'} />
            <Badge label={t('strategies.upTo', { amount: format.bahtShort(maxPositionThb) })} />
          </Row>
        </Touchable>
        <Stack gap={2} style={styles.state}>
          <Toggle
            label={t('strategies.switch', { name })}
            value={enabled}
            disabled={offline || isLoading}
            onChange={setEnabled}
          />
          <AppText variant="tiny" tone={enabled ? 'up' : 'muted'}>
            {t(enabled ? 'strategies.on' : 'strategies.off')}
          </AppText>
        </Stack>
      </Row>
      <Divider />
      <LastRun strategy={strategy} />
    </Card>
  );
}

const styles = StyleSheet.create({
  terms: { flex: 1, gap: 2 },
  badges: { marginTop: 4 },
  state: { alignItems: 'center' },
});
