import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import ChartPanel from './chart/ChartPanel';
import DaySparkline from './DaySparkline';
import MarketStatus from './MarketStatus';

export default function IndexCard({ index, market, path }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [charting, setCharting] = useState(false);
  return (
    <>
      <Card lead style={styles.card} onPress={() => setCharting(true)}>
        <Row between>
          <View style={styles.figures}>
            <AppText variant="label" tone="teal">
              {t('market.indexName')}
            </AppText>
            <Row wrap>
              <AppText numeric variant="headline">
                {format.price(index.last)}
              </AppText>
              <Change value={index.changePct} />
            </Row>
          </View>
          <DaySparkline
            path={path}
            prevClose={index.prevClose}
            last={index.last}
            width={88}
            height={40}
          />
        </Row>
        <MarketStatus market={market} />
      </Card>
      <Sheet visible={charting} title={t('market.indexName')} onClose={() => setCharting(false)}>
        {charting && <ChartPanel quote={index} />}
        <AppText tone="muted">{t('market.indexHelp')}</AppText>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, paddingVertical: spacing.md },
  figures: { flex: 1 },
});
