import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { spacing } from '../../styles/theme';
import LatestNews from '../news/LatestNews';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Row from '../ui/Row';
import Sheet from '../ui/Sheet';
import Touchable from '../ui/Touchable';
import ChartPanel from './chart/ChartPanel';
import DaySparkline from './DaySparkline';
import MarketStatus from './MarketStatus';

export default function IndexCard({ index, market, path }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [charting, setCharting] = useState(false);
  return (
    <>
      <Card lead style={styles.card}>
        <Touchable onPress={() => setCharting(true)}>
          <Row between>
            <Row wrap style={styles.figures}>
              <AppText variant="label" tone="teal">
                {t('market.indexName')}
              </AppText>
              <AppText numeric variant="heading">
                {format.price(index.last)}
              </AppText>
              <Change value={index.changePct} />
            </Row>
            <DaySparkline path={path} prevClose={index.prevClose} last={index.last} width={56} />
          </Row>
          <MarketStatus market={market} />
        </Touchable>
        <LatestNews />
      </Card>
      <Sheet visible={charting} title={t('market.indexName')} onClose={() => setCharting(false)}>
        {charting && <ChartPanel quote={index} />}
        <AppText tone="muted">{t('market.indexHelp')}</AppText>
        {market.hours === 'always' && <AppText tone="muted">{t('market.rollHelp')}</AppText>}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 0, paddingTop: spacing.sm },
  figures: { flex: 1, rowGap: 0 },
});
