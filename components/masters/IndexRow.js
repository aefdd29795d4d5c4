import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { INDEX_SYMBOL } from '../../rules/market/marketIndex';
import { colors, radius, toneOf } from '../../styles/theme';
import Sparkline from '../charts/Sparkline';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import Row from '../ui/Row';

/** The bar that every Master is measured against. */
export default function IndexRow({ returnPct, sparkline, period }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Row accessible testID="index-row" style={styles.row}>
      <View style={styles.icon}>
        <Icon name="chart-line" tone="dim" />
      </View>
      <View style={styles.text}>
        <AppText variant="label">{t('masters.index', { name: INDEX_SYMBOL })}</AppText>
        <AppText variant="tiny" tone="dim">
          {t('masters.indexText', { period: t(`masters.periodName.${period}`) })}
        </AppText>
      </View>
      <Sparkline values={sparkline} width={40} height={22} tone="dim" />
      <AppText variant="strong" tone={toneOf(returnPct)} numeric>
        {format.signedPercent(returnPct)}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    borderColor: colors.outline,
    borderRadius: radius.md,
    borderStyle: 'dashed',
    borderWidth: 1,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  icon: { alignItems: 'center', width: 36 },
  text: { flex: 1 },
});
