import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { tickerOf } from '../../rules/tickers';
import AppText from '../ui/AppText';
import Change from '../ui/Change';
import Row from '../ui/Row';
import Stack from '../ui/Stack';

export default function TicketQuote({ quote }) {
  const format = useFormat();
  const ticker = tickerOf(quote.symbol);

  return (
    <Row between>
      <Stack gap={0} style={styles.names}>
        <AppText variant="title">{quote.symbol}</AppText>
        <AppText variant="caption" tone="dim" numberOfLines={1}>
          {format.language === 'th' ? ticker.nameTh : ticker.nameEn}
        </AppText>
      </Stack>
      <Stack gap={0} style={styles.figures}>
        <AppText variant="title" numeric>
          {format.price(quote.last)}
        </AppText>
        <Change value={quote.changePct} variant="label" />
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  names: { flex: 1 },
  figures: { alignItems: 'flex-end' },
});
