import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MAX_SEARCH_LENGTH, RANGE_STOPS, SORTS, WHOLE_RANGE } from '../../rules/market/filters';
import { TICKERS } from '../../rules/tickers';
import { spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Field from '../ui/Field';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Segmented from '../ui/Segmented';
import Slider from '../ui/Slider';
import Stack from '../ui/Stack';
import { sectorOf } from './tickerText';

const SIDE_TONES = { buy: 'up', sell: 'down' };
const percentText = (value) => `${value > 0 ? '+' : ''}${value}%`.replace('-', '−');

function MarketFilters({ filters, onChange, onPickSector }) {
  const { t, i18n } = useTranslation();
  const { q, side, watched, sector, range, sort } = filters;
  const [opened, setOpened] = useState(null);
  const toggle = (control) => () => setOpened(opened === control ? null : control);
  const isRanged = String(range) !== String(WHOLE_RANGE);
  const inSector = TICKERS.find((ticker) => ticker.sectorEn === sector);
  const clearSearch = (
    <IconButton
      icon="close"
      size={20}
      tone="muted"
      label={t('market.clearSearch')}
      style={styles.clear}
      onPress={() => onChange({ q: '' })}
    />
  );
  return (
    <Stack gap={0}>
      <Row gap={4}>
        <View style={styles.search}>
          <Field
            hideLabel
            icon="magnify"
            label={t('market.search')}
            placeholder={t('market.search')}
            maxLength={MAX_SEARCH_LENGTH}
            returnKeyType="search"
            suffix={q ? clearSearch : null}
            value={q}
            onChangeText={(text) => onChange({ q: text })}
          />
        </View>
        <Chip
          icon="sort"
          label={t(`market.sorts.${sort}`)}
          aria-label={`${t('market.sortBy')} ${t(`market.sorts.${sort}`)}`}
          aria-expanded={opened === 'sort'}
          onPress={toggle('sort')}
        />
      </Row>
      {opened === 'sort' && (
        <Segmented
          label={t('market.sortBy')}
          options={SORTS.map((value) => ({ value, label: t(`market.sorts.${value}`) }))}
          value={sort}
          style={styles.sorts}
          onChange={(chosen) => {
            onChange({ sort: chosen });
            setOpened(null);
          }}
        />
      )}
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.chipBar}
        contentContainerStyle={styles.chips}
      >
        {Object.entries(SIDE_TONES).map(([choice, tone]) => (
          <Chip
            key={choice}
            label={t(`market.${choice}Side`)}
            tone={tone}
            selected={side === choice}
            onPress={() => onChange({ side: side === choice ? null : choice })}
          />
        ))}
        <Chip
          label={
            isRanged ? range.map(percentText).join(` ${t('common.to')} `) : t('market.changeRange')
          }
          selected={isRanged || opened === 'range'}
          testID="range-chip"
          onPress={toggle('range')}
        />
        <Chip
          label={t('market.watchlist')}
          tone="gold"
          selected={watched}
          onPress={() => onChange({ watched: !watched })}
        />
        <Chip
          label={inSector ? sectorOf(inSector, i18n.language) : t('market.sector')}
          selected={Boolean(sector)}
          onPress={onPickSector}
        />
      </ScrollView>
      {side && (
        <AppText variant="tiny" tone="dim">
          {t(`market.${side}SideHelp`)}
        </AppText>
      )}
      {opened === 'range' && (
        <Slider
          label={t('market.changeRange')}
          min={0}
          max={RANGE_STOPS.length - 1}
          format={(stop) => percentText(RANGE_STOPS[stop])}
          value={range.map((end) => RANGE_STOPS.indexOf(end))}
          onChange={(stops) => onChange({ range: stops.map((stop) => RANGE_STOPS[stop]) })}
        />
      )}
    </Stack>
  );
}

export default memo(MarketFilters);

const styles = StyleSheet.create({
  search: { flex: 1 },
  sorts: { marginTop: spacing.xs },
  clear: { marginRight: -10 },
  chipBar: { marginHorizontal: -spacing.side },
  chips: { gap: 6, paddingHorizontal: spacing.side },
});
