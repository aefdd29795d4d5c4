import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { USUAL_PERIOD } from '../../rules/masters/periods';
import { RISK_LEVELS } from '../../rules/statistics/risk';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import Segmented from '../ui/Segmented';
import Stack from '../ui/Stack';
import MasterSearchField from './MasterSearchField';
import { sortText } from './masterText';
import PeriodChoice from './PeriodChoice';

const MAIN_SORTS = ['return', 'skill', 'winRate', 'followers'];
const MORE_SORTS = ['drawdown', 'followersProfit'];

export const USUAL_CHOICE = { sort: 'return', period: USUAL_PERIOD, q: '', risk: undefined };

/** One row of sorts. The rest is behind a button, and applies only while it can be seen. */
export default function RankingControls({ choice, onChange, onCompare, onFollows }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const set = (name) => (value) => onChange({ ...choice, [name]: value });

  const chipsFor = (name, values, textKey) =>
    values.map((value) => (
      <Chip
        key={value}
        label={t(`${textKey}.${value}`)}
        selected={choice[name] === value}
        onPress={() => set(name)(choice[name] === value ? USUAL_CHOICE[name] : value)}
      />
    ));

  function toggle() {
    setOpen(!open);
    onChange({ ...USUAL_CHOICE, ...(MAIN_SORTS.includes(choice.sort) && { sort: choice.sort }) });
  }

  return (
    <Stack gap={8}>
      <Row gap={0}>
        <AppText variant="title" role="heading" style={styles.title}>
          {t('masters.title')}
        </AppText>
        {onFollows && (
          <IconButton
            icon="account-heart-outline"
            label={t('account.follows')}
            onPress={onFollows}
          />
        )}
        <IconButton
          icon={open ? 'close' : 'tune-variant'}
          label={t(open ? 'masters.clearFilters' : 'masters.filters')}
          onPress={toggle}
        />
      </Row>
      <Segmented
        label={t('masters.sortBy')}
        options={MAIN_SORTS.map((sort) => ({
          value: sort,
          label: sortText({ ...choice, sort }, t),
        }))}
        value={choice.sort}
        onChange={set('sort')}
      />
      {open && (
        <Card>
          <MasterSearchField value={choice.q} onChangeText={set('q')} />
          <PeriodChoice value={choice.period} onChange={set('period')} />
          <Row wrap style={styles.chips}>
            {chipsFor('sort', MORE_SORTS, 'masters.sort')}
            {chipsFor('risk', RISK_LEVELS, 'masters.riskLevel')}
            <Chip icon="compare-horizontal" label={t('compare.title')} onPress={onCompare} />
          </Row>
        </Card>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  chips: { rowGap: 0 },
});
