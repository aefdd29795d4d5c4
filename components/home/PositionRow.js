import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Row from '../ui/Row';

function PositionRow({ position }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { symbol, qty, avgCost, value, unrealizedPnl, unrealizedPct } = position;
  return (
    <Card
      testID={`position-${symbol}`}
      style={styles.row}
      onPress={() => navigation.navigate('TickerDetail', { symbol })}
    >
      <Row between>
        <AppText variant="strong">{symbol}</AppText>
        <AppText numeric variant="strong">
          {format.baht(value)}
        </AppText>
      </Row>
      <Row between wrap style={styles.details}>
        <AppText variant="caption" tone="muted">
          {t('home.holding', { qty: format.number(qty), cost: format.price(avgCost) })}
        </AppText>
        <Row gap={6}>
          <Change kind="baht" value={unrealizedPnl} />
          <Change value={unrealizedPct} />
        </Row>
      </Row>
    </Card>
  );
}

export default memo(PositionRow);

const styles = StyleSheet.create({ row: { gap: 0, paddingVertical: 12 }, details: { rowGap: 0 } });
