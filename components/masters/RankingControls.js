import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RISK_LEVELS } from '../../rules/statistics/risk';
import AppText from '../ui/AppText';
import Chip from '../ui/Chip';
import Field from '../ui/Field';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Segmented from '../ui/Segmented';
import Stack from '../ui/Stack';

const MAIN_SORTS = ['return', 'winRate', 'followers'];
const MORE_SORTS = ['drawdown', 'followersProfit'];

export const NO_FILTER = { q: '', risk: undefined };

/** The sort, and behind the magnifier the search and the risk filter. */
export default function RankingControls({ sort, onSort, filter, onFilter, onFollows }) {
  const { t } = useTranslation();
  const [filtering, setFiltering] = useState(false);

  function toggleFiltering() {
    setFiltering(!filtering);
    onFilter(NO_FILTER);
  }

  return (
    <Stack gap={8}>
      <Row between>
        <AppText variant="title" role="heading">
          {t('masters.title')}
        </AppText>
        <Row gap={0}>
          {onFollows && (
            <IconButton
              icon="account-heart-outline"
              label={t('account.follows')}
              onPress={onFollows}
            />
          )}
          <IconButton
            icon={filtering ? 'close' : 'magnify'}
            label={t(filtering ? 'masters.clearFilters' : 'masters.filters')}
            onPress={toggleFiltering}
          />
        </Row>
      </Row>
      {filtering && (
        <>
          <Field
            hideLabel
            icon="magnify"
            label={t('masters.search')}
            placeholder={t('masters.search')}
            value={filter.q}
            onChangeText={(q) => onFilter({ ...filter, q })}
            maxLength={40}
            autoCorrect={false}
          />
          <Row wrap>
            {RISK_LEVELS.map((risk) => (
              <Chip
                key={risk}
                label={t(`masters.riskLevel.${risk}`)}
                selected={filter.risk === risk}
                onPress={() =>
                  onFilter({ ...filter, risk: filter.risk === risk ? undefined : risk })
                }
              />
            ))}
          </Row>
        </>
      )}
      <Segmented
        label={t('masters.sortBy')}
        options={MAIN_SORTS.map((value) => ({ value, label: t(`masters.sort.${value}`) }))}
        value={sort}
        onChange={onSort}
      />
      <Row wrap>
        {MORE_SORTS.map((value) => (
          <Chip
            key={value}
            label={t(`masters.sort.${value}`)}
            selected={sort === value}
            onPress={() => onSort(sort === value ? MAIN_SORTS[0] : value)}
          />
        ))}
      </Row>
    </Stack>
  );
}
