import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SYMBOLS } from '../../rules/tickers';
import { sizes, spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Row from '../ui/Row';

/** Always the same height, so a button that appears does not move the list. */
export default function ListSummary({ shown, onClear, onSortAgain }) {
  const { t } = useTranslation();
  return (
    <Row gap={0} style={styles.row}>
      <AppText variant="tiny" tone="dim" style={styles.count}>
        {t('market.shown', { shown, total: SYMBOLS.length })}
      </AppText>
      {onSortAgain && (
        <Button small variant="ghost" title={t('market.sortAgain')} onPress={onSortAgain} />
      )}
      {onClear && (
        <Button small variant="ghost" title={t('market.clearFilters')} onPress={onClear} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginRight: -spacing.md, marginVertical: -spacing.md, minHeight: sizes.touch },
  count: { flex: 1 },
});
