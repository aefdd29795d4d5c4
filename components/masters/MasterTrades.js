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
import ReportButton from './ReportButton';

/** With `reportable`, each note has a button that reports it. */
export default function MasterTrades({ trades, now, reportable }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <SectionTitle title={t('masterProfile.trades', { number: trades.length })} />
      <Card>
        {trades.map(
          (
            { id, orderId, portfolioId, side, symbol, qty, price, realizedPnl, note, at },
            index,
          ) => (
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
                  {realizedPnl !== null && (
                    <Change value={realizedPnl} kind="baht" variant="label" />
                  )}
                  <AppText variant="tiny" tone="dim">
                    {new Date(now) - new Date(at) < DAY ? format.ago(at, now) : format.day(at)}
                  </AppText>
                </View>
              </Row>
              {note ? (
                <Row gap={0} style={styles.note}>
                  <AppText variant="caption" tone="muted" style={styles.what}>
                    {`“${note}”`}
                  </AppText>
                  {reportable && <ReportButton masterId={portfolioId} orderId={orderId} />}
                </Row>
              ) : null}
            </Fragment>
          ),
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  side: { minWidth: 40, alignItems: 'flex-start' },
  what: { flex: 1 },
  note: { marginLeft: 50, marginTop: -6 },
  result: { alignItems: 'flex-end' },
});
