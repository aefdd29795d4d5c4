import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** Why nothing was copied, and with `advise` what would change that. */
export default function NoteLine({ entry: { note, noteCode }, advise }) {
  const { t } = useTranslation();
  if (!note) return null;
  const advice = advise && t(`noteAdvice.${noteCode}`, { defaultValue: '' });

  return (
    <Row gap={6} align="flex-start">
      <Icon name="information-outline" size={18} tone="gold" />
      <View style={styles.words}>
        <AppText variant="label" tone="gold">
          {t('alerts.notCopied', { note })}
        </AppText>
        {advice ? (
          <AppText variant="caption" tone="muted">
            {advice}
          </AppText>
        ) : null}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
