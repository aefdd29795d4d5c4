import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Touchable from '../ui/Touchable';

// A long list opens on its best and its worst.
const FROM_EACH_END = 3;

function ProfitRow({ name, caption, profit, onPress }) {
  const row = (
    <Row style={styles.row}>
      <View style={styles.name}>
        <AppText variant="label" numberOfLines={1}>
          {name}
        </AppText>
        {caption ? (
          <AppText variant="tiny" tone="dim">
            {caption}
          </AppText>
        ) : null}
      </View>
      <Change value={profit} kind="baht" />
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{row}</Touchable> : row;
}

/** `rows` are [{name, caption, profit, onPress}], best first. */
export default function ProfitList({ title, hint, rows }) {
  const { t } = useTranslation();
  const [whole, setWhole] = useState(false);
  const cut = !whole && rows.length > 2 * FROM_EACH_END + 1;
  const rowsOf = (some) => some.map((row, place) => <ProfitRow key={place} {...row} />);

  return (
    <>
      <SectionTitle title={title} hint={hint} />
      <Card style={styles.card}>
        {rowsOf(cut ? rows.slice(0, FROM_EACH_END) : rows)}
        {cut && (
          <>
            <Button
              small
              variant="ghost"
              title={t('performance.showMore', { number: rows.length - 2 * FROM_EACH_END })}
              onPress={() => setWhole(true)}
            />
            {rowsOf(rows.slice(-FROM_EACH_END))}
          </>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  row: { minHeight: sizes.touch },
  name: { flex: 1 },
});
