import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ruleFields, settingField, settingsOf } from '../../rules/strategies/form';
import { AVERAGES, RULE_TYPES } from '../../rules/strategies/terms';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Field from '../ui/Field';
import Row from '../ui/Row';
import Segmented from '../ui/Segmented';

export default function RuleFields({ form }) {
  const { t } = useTranslation();
  const { ruleType, average } = form.values;

  function chooseRule(type) {
    if (type === ruleType) return;
    for (const [name, value] of Object.entries(ruleFields({ type }))) form.set(name, value);
  }

  return (
    <Card>
      <Row wrap gap={6}>
        {Object.keys(RULE_TYPES).map((type) => (
          <Chip
            key={type}
            label={t(`strategies.rules.${type}`)}
            selected={type === ruleType}
            onPress={() => chooseRule(type)}
          />
        ))}
      </Row>
      <AppText variant="caption" tone="muted">
        {`${t(`strategies.ruleHelp.${ruleType}`)} ${t('strategies.periodHelp')}`}
      </AppText>
      {RULE_TYPES[ruleType].hasAverage && (
        <Segmented
          label={t('strategies.average')}
          options={AVERAGES.map((value) => ({ value, label: t(`strategies.averages.${value}`) }))}
          value={average}
          onChange={(value) => form.set('average', value)}
        />
      )}
      <Row align="flex-start">
        {settingsOf(ruleType).map((name) => (
          <Field
            key={name}
            numeric
            inputMode="numeric"
            label={t(`strategies.settings.${name}`)}
            style={styles.setting}
            {...form.field(settingField(name))}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ setting: { flex: 1 } });
