import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import AppText from '../ui/AppText';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Row from '../ui/Row';

export const KIND_LOOKS = {
  results: { icon: 'chart-bar', tone: 'accent' },
  company: { icon: 'check-decagram-outline', tone: 'accent' },
  rumour: { icon: 'chat-question-outline', tone: 'gold' },
  sector: { icon: 'domain', tone: 'muted' },
  economy: { icon: 'earth', tone: 'muted' },
  dividend: { icon: 'cash', tone: 'teal' },
};

/** A headline, the jump that came with it, and what tends to follow. `onOpen` gets its symbol. */
function NewsRow({ item, onOpen }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, tone, symbol, movePct } = item;
  return (
    <Card
      testID="news-item"
      style={styles.card}
      onPress={symbol && onOpen ? () => onOpen(symbol) : undefined}
    >
      <Row>
        <Badge label={t(`news.kinds.${kind}`)} {...KIND_LOOKS[kind]} />
        <AppText variant="tiny" tone="dim" style={styles.time}>
          {format.dateTime(item.at)}
        </AppText>
        {movePct === null ? null : <Change value={movePct} />}
      </Row>
      <AppText variant="strong">{item.headline}</AppText>
      <AppText variant="caption" tone="muted">
        {t(`news.meaning.${kind}.${tone ?? 'any'}`)}
      </AppText>
    </Card>
  );
}

export default memo(NewsRow);

const styles = StyleSheet.create({ card: { gap: 4 }, time: { flex: 1 } });
