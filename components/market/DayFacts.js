import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { BOARD_LOT, orderTotals } from '../../rules/fees';
import { toBaht, toSatang } from '../../rules/money';
import Card from '../ui/Card';
import KeyValue from '../ui/KeyValue';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import StatTile from '../ui/StatTile';

const TILES = [
  ['open', 'high', 'low'],
  ['prevClose', 'ceiling', 'floor'],
];
const HINTS = { ceiling: 'glossary.band', floor: 'glossary.band' };

export default function DayFacts({ quote }) {
  const { t } = useTranslation();
  const format = useFormat();
  const lot = orderTotals('buy', BOARD_LOT, toSatang(quote.last));
  return (
    <>
      <SectionTitle title={t(quote.sessionOver ? 'ticker.lastSession' : 'ticker.today')} />
      {TILES.map((facts) => (
        <Row key={facts[0]}>
          {facts.map((fact) => (
            <StatTile
              key={fact}
              label={t(`ticker.${fact}`)}
              value={format.price(quote[fact])}
              hint={HINTS[fact] && t(HINTS[fact])}
            />
          ))}
        </Row>
      ))}
      <Card>
        <KeyValue
          label={t('ticker.volume')}
          value={format.number(quote.volume)}
          hint={t('glossary.volume')}
        />
        <KeyValue
          label={t('ticker.oneLot')}
          value={format.baht(toBaht(lot.gross))}
          hint={t('glossary.boardLot')}
        />
        <KeyValue
          label={t('ticker.lotFee')}
          value={format.baht(toBaht(lot.fee))}
          hint={t('glossary.fee')}
        />
      </Card>
    </>
  );
}
