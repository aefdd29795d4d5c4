import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../../styles/theme';

export default function Loading({ label }) {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      aria-label={label ?? t('common.loading')}
      color={colors.accent}
      size="large"
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 40 } });
