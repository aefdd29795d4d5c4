import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sectorChanges } from '../../rules/market/marketIndex';
import { colors, sizes } from '../../styles/theme';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Change from '../ui/Change';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import { sectorOf } from './tickerText';

function Choice({ name, count, changePct, chosen, onPress }) {
  return (
    <Card aria-pressed={chosen} style={[styles.choice, chosen && styles.chosen]} onPress={onPress}>
      <AppText variant="label" style={styles.name}>
        {`${name} (${count})`}
      </AppText>
      <Change value={changePct} />
    </Card>
  );
}

/** Each sector with its average change today. `value` is a sector's English name, or null. */
export default function SectorSheet({ visible, board, value, onChoose, onClose }) {
  const { t, i18n } = useTranslation();
  return (
    <Sheet visible={visible} title={t('market.sectors')} onClose={onClose}>
      <Stack gap={6}>
        <Choice
          name={t('market.allSectors')}
          count={board.items.length}
          changePct={board.index.changePct}
          chosen={!value}
          onPress={() => onChoose(null)}
        />
        {sectorChanges(board.items).map((sector) => (
          <Choice
            key={sector.sectorEn}
            name={sectorOf(sector, i18n.language)}
            count={sector.count}
            changePct={sector.changePct}
            chosen={sector.sectorEn === value}
            onPress={() => onChoose(sector.sectorEn)}
          />
        ))}
      </Stack>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choice: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: sizes.touch,
    paddingVertical: 6,
  },
  chosen: { borderColor: colors.accent },
  name: { flex: 1 },
});
