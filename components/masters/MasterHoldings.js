import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import ProgressBar from '../ui/ProgressBar';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Touchable from '../ui/Touchable';

function Weight({ name, weightPct, tone, children }) {
  const format = useFormat();
  return (
    <Row style={styles.row}>
      <AppText variant="label" numberOfLines={1} style={styles.name}>
        {name}
      </AppText>
      <View style={styles.bar}>
        <ProgressBar label={name} value={weightPct / 100} tone={tone} />
      </View>
      <AppText variant="label" tone="muted" align="right" numeric style={styles.weight}>
        {format.percent(weightPct, 1)}
      </AppText>
      <View style={styles.result}>{children}</View>
    </Row>
  );
}

export default function MasterHoldings({ holdings, cashPct }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <>
      <SectionTitle title={t('masterProfile.holdings')} hint={t('masterProfile.holdingsHint')} />
      <Card>
        <View>
          {holdings.map(({ symbol, weightPct, unrealizedPct }) => (
            <Touchable key={symbol} onPress={() => navigation.navigate('TickerDetail', { symbol })}>
              <Weight name={symbol} weightPct={weightPct}>
                <Change value={unrealizedPct} variant="label" />
              </Weight>
            </Touchable>
          ))}
          <Weight name={t('masterProfile.cash')} weightPct={cashPct} tone="dim" />
        </View>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touch },
  name: { width: 68 },
  bar: { flex: 1 },
  weight: { minWidth: 46 },
  result: { minWidth: 62, alignItems: 'flex-end' },
});
