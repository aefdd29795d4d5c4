import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { tickerOf } from '../../rules/tickers';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Change from '../ui/Change';
import Row from '../ui/Row';
import FlashingPrice from './FlashingPrice';
import MarketStatus from './MarketStatus';
import StaleBanner from './StaleBanner';
import { nameOf, sectorOf } from './tickerText';

const HEAVY_VOLUME = 2;

// A share that is locked at a limit has nobody on the other side.
function limitKeyOf({ bidVol, offerVol, changePct }) {
  if (offerVol === 0 && changePct > 29) return 'ticker.atCeiling';
  if (bidVol === 0 && changePct < -29) return 'ticker.atFloor';
  return null;
}

export default function TickerHeadline({ quote }) {
  const { t, i18n } = useTranslation();
  const format = useFormat();
  const times = quote.volume / quote.usualVolume;
  const ticker = tickerOf(quote.symbol);
  const limitKey = limitKeyOf(quote);
  return (
    <>
      <StaleBanner market={quote.market} />
      <View>
        <AppText variant="strong">{nameOf(ticker, i18n.language)}</AppText>
        <Row between wrap gap={0}>
          <AppText variant="tiny" tone="dim">
            {sectorOf(ticker, i18n.language)}
          </AppText>

          <AppText variant="tiny" tone={times >= HEAVY_VOLUME ? 'teal' : 'dim'}>
            {t('ticker.timesUsual', { times: format.number(times, 1) })}
          </AppText>
        </Row>
        <Row wrap gap={10}>
          <FlashingPrice symbol={quote.symbol} price={quote.last} variant="display" testID="last" />
          <Change kind="baht" value={quote.last - quote.prevClose} />
          <Change pill value={quote.changePct} />
        </Row>
        <MarketStatus market={quote.market} />
      </View>
      <Banner text={limitKey && t(limitKey)} icon="lock-outline" />
    </>
  );
}
