import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useLiveQuery from '../../hooks/useLiveQuery';
import useNews from '../../hooks/useNews';
import { causesOf, shownDayStart } from '../../rules/market/causes';
import { useGetQuotesQuery } from '../../store/marketApi';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';

// About one item a day affects a share.
const MOST_IN_A_DAY = 10;

function Cause({ part, pct, news, symbol }) {
  const { t } = useTranslation();
  return (
    <View testID={`cause-${part}`}>
      <Row>
        <AppText style={styles.part}>{t(`ticker.causes.${part}`, { symbol })}</AppText>
        <AppText variant="caption" tone="dim" style={styles.note}>
          {news.length === 0 ? t('ticker.noNews') : ''}
        </AppText>
        <Change value={pct} />
      </Row>
      {news.map(({ id, headline }) => (
        <AppText key={id} variant="caption" tone="accent">
          {headline}
        </AppText>
      ))}
    </View>
  );
}

export default function WhyItMoved({ quote }) {
  const { t } = useTranslation();
  const { symbol, sessionOver } = quote;
  const board = useLiveQuery(useGetQuotesQuery, undefined).data;
  const news = useNews({ affecting: symbol, limit: MOST_IN_A_DAY }).data;
  if (!board || !news) return null;

  const dayStart = shownDayStart(quote);
  const today = news.items.filter(({ at }) => new Date(at) >= dayStart);
  return (
    <>
      <SectionTitle
        title={t(sessionOver ? 'ticker.whyLast' : 'ticker.why')}
        hint={t('glossary.causes')}
      />
      <Card testID="why-it-moved">
        {causesOf(quote, board, today).map((cause) => (
          <Cause key={cause.part} symbol={symbol} {...cause} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ part: { flexShrink: 1 }, note: { flex: 1 } });
