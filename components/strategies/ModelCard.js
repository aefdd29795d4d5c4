import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { colors } from '../../styles/theme';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Figures from '../ui/Figures';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

function Results({ model, threshold }) {
  const { t } = useTranslation();
  const format = useFormat();
  // Reach is measured at whole percents; the next one up never overstates it.
  const { pct } = model.reach.find((step) => step.threshold >= threshold);
  return (
    <>
      <Figures
        items={[
          { label: t('strategies.accuracy'), value: format.percent(model.accuracyPct, 1) },
          {
            label: t('strategies.baseline'),
            value: format.percent(model.baselinePct, 1),
            tone: 'muted',
          },
          {
            label: t('strategies.reaches', { threshold: threshold.toFixed(2) }),
            value: format.percent(pct, 1),
          },
        ]}
      />
      {pct === 0 && (
        <AppText variant="caption" tone="gold">
          {t('strategies.neverReached')}
        </AppText>
      )}
    </>
  );
}

export default function ModelCard({ model, threshold, chosen, onChoose }) {
  const { t } = useTranslation();
  const { modelVersion, status } = model;
  return (
    <Card role="radio" aria-checked={chosen} style={chosen && styles.chosen} onPress={onChoose}>
      <Row wrap>
        <Icon
          name={chosen ? 'radiobox-marked' : 'radiobox-blank'}
          size={20}
          tone={chosen ? 'accent' : 'dim'}
        />
        <AppText variant="strong" style={styles.name}>
          {t(`strategies.models.${modelVersion}`)}
        </AppText>
        <Badge label={t(`strategies.modelKinds.${modelVersion}`)} />
      </Row>
      {status === 'ready' ? (
        <Results model={model} threshold={threshold} />
      ) : (
        <Row style={styles.training}>
          {status === 'training' && <ActivityIndicator aria-hidden color={colors.accent} />}
          <AppText variant="caption" tone="muted">
            {t(`strategies.${status}`)}
          </AppText>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  chosen: { borderColor: colors.violet },
  name: { flexGrow: 1 },
  training: { minHeight: 38 },
});
