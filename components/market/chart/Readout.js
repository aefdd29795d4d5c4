import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../../hooks/useFormat';
import AppText from '../../ui/AppText';
import Change from '../../ui/Change';
import Row from '../../ui/Row';

export const pricesText = ({ open, high, low, close }, format) => ({
  open: format.price(open),
  close: format.price(close),
  high: format.price(high),
  low: format.price(low),
});

/** The figures of the touched candle, or of the whole chart. Its change is measured from `base`. */
export default memo(function Readout({ candle, base, heading }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View testID="chart-readout">
      <Row>
        <AppText variant="tiny" tone="dim" numberOfLines={1} style={styles.heading}>
          {heading}
        </AppText>
        <AppText numeric variant="tiny" tone="muted">
          {t('market.volumeShort', { volume: format.volume(candle.volume) })}
        </AppText>
        <Change variant="tiny" value={(candle.close / base - 1) * 100} />
      </Row>
      <AppText numeric variant="tiny" tone="muted">
        {t('chart.ohlc', pricesText(candle, format))}
      </AppText>
    </View>
  );
});

const styles = StyleSheet.create({ heading: { flex: 1 } });
