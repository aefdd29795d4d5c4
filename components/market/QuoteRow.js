import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { tickerOf } from '../../rules/tickers';
import { sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import DaySparkline from './DaySparkline';
import FlashingPrice from './FlashingPrice';
import { nameOf } from './tickerText';

// It takes only what it shows, and the volume as text, so a tick that shows no change skips it.
function QuoteRow({ symbol, last, prevClose, changePct, volume, note, path, watched, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = nameOf(tickerOf(symbol), format.language);
  const spoken = { last: format.price(last), change: format.signedPercent(changePct) };
  return (
    <Card
      testID={`quote-${symbol}`}
      label={t('market.rowLabel', { symbol, name, volume, ...spoken })}
      style={styles.card}
      onPress={() => onOpen(symbol)}
    >
      <View style={styles.names}>
        <Row gap={6}>
          <AppText variant="strong">{symbol}</AppText>
          {watched && <Icon name="star" size={13} tone="gold" />}
          <AppText numeric variant="tiny" tone="muted" numberOfLines={1} style={styles.volume}>
            {t('market.volumeShort', { volume })}
          </AppText>
        </Row>
        <AppText variant="tiny" tone="dim" numberOfLines={1}>
          {note ? `${note} · ${name}` : name}
        </AppText>
      </View>
      <DaySparkline {...{ path, prevClose, last }} width={56} />
      <View style={styles.figures}>
        <FlashingPrice symbol={symbol} price={last} />
        <Change value={changePct} />
      </View>
    </Card>
  );
}

export default memo(QuoteRow);

const styles = StyleSheet.create({
  card: { alignItems: 'center', flexDirection: 'row', minHeight: sizes.touch, paddingVertical: 1 },
  names: { flex: 1 },
  volume: { flexShrink: 1 },
  figures: { alignItems: 'flex-end', minWidth: 58 },
});
