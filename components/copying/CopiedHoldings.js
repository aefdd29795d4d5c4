import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';

function Holding({ holding: { symbol, qty, avgCost, value, unrealizedPnl } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const size = t('follows.holding', { qty: format.number(qty), cost: format.price(avgCost) });
  return (
    <Card
      label={`${symbol}, ${size}`}
      onPress={() => navigation.navigate('TickerDetail', { symbol })}
    >
      <Row between>
        <View style={styles.name}>
          <AppText variant="strong">{symbol}</AppText>
          <AppText variant="caption" tone="muted">
            {size}
          </AppText>
        </View>
        <View style={styles.figures}>
          <AppText numeric variant="strong">
            {format.baht(value)}
          </AppText>
          <Change kind="baht" value={unrealizedPnl} />
        </View>
      </Row>
    </Card>
  );
}

export default function CopiedHoldings({ follow: { holdings, mirrored } }) {
  const { t } = useTranslation();
  const skipped = mirrored.filter(({ note, noteCode }) => note && noteCode !== 'atWeight');
  if (holdings.length + skipped.length === 0) return null;
  return (
    <>
      <SectionTitle title={t('follows.holdings')} />
      {holdings.map((holding) => (
        <Holding key={holding.symbol} holding={holding} />
      ))}
      {holdings.length === 0 && <AppText tone="muted">{t('follows.noHoldings')}</AppText>}
      {skipped.length > 0 && (
        <AppText variant="caption" tone="dim">
          {t('follows.notMirrored', {
            list: skipped.map(({ symbol, note }) => `${symbol} (${note})`).join(', '),
          })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ name: { flex: 1 }, figures: { alignItems: 'flex-end' } });
