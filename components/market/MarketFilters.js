import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { MAX_SEARCH_LENGTH, SORTS, WHOLE_RANGE } from '../../rules/market/filters';
import { TICKERS } from '../../rules/tickers';
import { spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Field from '../ui/Field';
import IconButton from '../ui/IconButton';
import Segmented from '../ui/Segmented';
import Slider from '../ui/Slider';
import Stack from '../ui/Stack';
import { sectorOf } from './tickerText';

const SIDE_TONES = { buy: 'up', sell: 'down' };
const wholePercent = (value) => `${value > 0 ? '+' : ''}${value}%`.replace('-', '−');

function MarketFilters({ filters, onChange, onPickSector }) {
  const { t, i18n } = useTranslation();
  const { q, side, watched, sector, range, sort } = filters;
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
    <Stack gap={4}>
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
      <Slider
        label={t('market.changeRange')}
        min={WHOLE_RANGE[0]}
        max={WHOLE_RANGE[1]}
        format={wholePercent}
        value={range}
        onChange={(chosen) => onChange({ range: chosen })}
      />
      <Segmented
        label={t('market.sortBy')}
        options={SORTS.map((value) => ({ value, label: t(`market.sorts.${value}`) }))}
        value={sort}
        onChange={(chosen) => onChange({ sort: chosen })}
      />
    </Stack>
  );
}

export default memo(MarketFilters);

const styles = StyleSheet.create({
  clear: { marginRight: -10 },
  chipBar: { marginHorizontal: -spacing.side },
  chips: { gap: 6, paddingHorizontal: spacing.side },
});
