import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { cardSurface, colors, spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Change from '../ui/Change';
import Row from '../ui/Row';
import Touchable from '../ui/Touchable';
import PositionGuard from './PositionGuard';
import PositionOrigins from './PositionOrigins';

function PositionRow({ position }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { symbol, qty, avgCost, last, value, unrealizedPnl, unrealizedPct } = position;
  return (
    <View style={styles.card}>
      <Touchable
        testID={`position-${symbol}`}
        style={styles.holding}
        onPress={() => navigation.navigate('TickerDetail', { symbol })}
      >
        <Row between wrap style={styles.line}>
          <Row>
            <AppText variant="strong">{symbol}</AppText>
            <AppText numeric tone="muted">
              {format.price(last)}
            </AppText>
          </Row>
          <AppText numeric variant="strong">
            {format.baht(value)}
          </AppText>
        </Row>
        <Row between wrap style={styles.line}>
          <AppText variant="caption" tone="muted">
            {t('home.holding', { qty: format.number(qty), cost: format.price(avgCost) })}
          </AppText>
          <Row gap={6}>
            <Change kind="baht" value={unrealizedPnl} />
            <Change value={unrealizedPct} />
          </Row>
        </Row>
        <PositionOrigins position={position} />
      </Touchable>
      <View style={styles.guard}>
        <PositionGuard position={position} />
      </View>
    </View>
  );
}

export default memo(PositionRow);

const styles = StyleSheet.create({
  card: cardSurface,
  holding: { paddingHorizontal: 14, paddingVertical: 10 },
  line: { rowGap: 0 },
  guard: {
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    padding: spacing.sm,
    paddingLeft: 14,
  },
});
