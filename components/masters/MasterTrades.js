import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { DAY } from '../../rules/calendar';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Divider from '../ui/Divider';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';

export default function MasterTrades({ trades, now }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <SectionTitle title={t('masterProfile.trades', { number: trades.length })} />
      <Card>
        {trades.map(({ id, side, symbol, qty, price, realizedPnl, at }, index) => (
          <Fragment key={id}>
            {index > 0 && <Divider />}
            <Row gap={10}>
              <View style={styles.side}>
                <Badge label={t(`common.${side}`)} tone={side === 'buy' ? 'up' : 'down'} />
              </View>
              <View style={styles.what}>
                <AppText variant="label">{symbol}</AppText>
                <AppText variant="caption" tone="muted">
                  {t('masterProfile.tradeLine', {
                    qty: format.number(qty),
                    price: format.price(price),
                  })}
                </AppText>
              </View>
              <View style={styles.result}>
                {realizedPnl !== null && <Change value={realizedPnl} kind="baht" variant="label" />}
                <AppText variant="tiny" tone="dim">
                  {new Date(now) - new Date(at) < DAY ? format.ago(at, now) : format.day(at)}
                </AppText>
              </View>
            </Row>
          </Fragment>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: 40, alignItems: 'flex-start' },
  what: { flex: 1 },
  result: { alignItems: 'flex-end' },
});
