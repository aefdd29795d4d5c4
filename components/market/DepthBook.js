import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import useFormat from '../../hooks/useFormat';
import useOffline from '../../hooks/useOffline';
import { colors, sizes, spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Touchable from '../ui/Touchable';

// The two sides mirror each other, with prices meeting in the middle as on a Thai broker's board.
const SIDES = {
  buy: { tone: 'up', title: 'ticker.bid', none: 'ticker.noBids', flexDirection: 'row-reverse' },
  sell: { tone: 'down', title: 'ticker.offer', none: 'ticker.noOffers', flexDirection: 'row' },
};

function Level({ side, price, volume, largest, onPick }) {
  const { t } = useTranslation();
  const format = useFormat();
  const offline = useOffline();
  const { tone, flexDirection } = SIDES[side];
  const percent = (volume / largest) * 100;
  const shown = { price: format.price(price), volume: format.number(volume) };
  return (
    <Touchable
      label={t(`ticker.levelLabel.${side}`, shown)}
      disabled={offline}
      style={styles.level}
      onPress={() => onPick(side, price)}
    >
      <Svg aria-hidden width="100%" height="100%" style={styles.bar}>
        <Rect
          x={`${side === 'buy' ? 100 - percent : 0}%`}
          y="10%"
          width={`${percent}%`}
          height="80%"
          rx={6}
          fill={colors[tone]}
          opacity={0.14}
        />
      </Svg>
      <Row between style={[styles.figures, { flexDirection }]}>
        <AppText numeric variant="strong" tone={tone}>
          {shown.price}
        </AppText>
        <AppText numeric variant="caption" tone="muted">
          {shown.volume}
        </AppText>
      </Row>
    </Touchable>
  );
}

function Side({ side, levels, total, ...shared }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { title, none, flexDirection } = SIDES[side];
  return (
    <View style={styles.side}>
      <Row between style={[styles.figures, { flexDirection }]}>
        <AppText variant="label">{t(title)}</AppText>
        <AppText numeric variant="label" tone="dim">
          {format.volume(total)}
        </AppText>
      </Row>
      {levels.map((level, rank) => (
        <Level key={rank} side={side} {...level} {...shared} />
      ))}
      {levels.length === 0 && (
        <AppText tone="dim" align="center" style={styles.none}>
          {t(none)}
        </AppText>
      )}
    </View>
  );
}

/** `onPick(side, price)`: a bid is a price to buy at, an offer one to sell at. */
export default function DepthBook({ quote, onPick }) {
  const { t } = useTranslation();
  const { bids, offers } = quote.depth;
  const largest = Math.max(1, ...[...bids, ...offers].map((level) => level.volume));
  return (
    <>
      <SectionTitle title={t('ticker.depth')} hint={t('glossary.depth')} />
      <Card style={styles.card}>
        <Row gap={4} align="flex-start">
          <Side side="buy" levels={bids} total={quote.bidVol} {...{ largest, onPick }} />
          <Side side="sell" levels={offers} total={quote.offerVol} {...{ largest, onPick }} />
        </Row>
        <AppText variant="tiny" tone="dim" style={styles.figures}>
          {t('ticker.depthTip')}
        </AppText>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.sm },
  side: { flex: 1 },
  level: { justifyContent: 'center', minHeight: sizes.touch },
  bar: { position: 'absolute' },
  figures: { paddingHorizontal: 6 },
  none: { marginTop: spacing.md },
});
