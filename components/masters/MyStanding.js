import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useProfile from '../../hooks/useProfile';
import { cardSurface, colors, spacing, tint } from '../../styles/theme';
import AppText from '../ui/AppText';
import Icon from '../ui/Icon';
import KeyValue from '../ui/KeyValue';
import MenuRow from '../ui/MenuRow';
import ProgressBar from '../ui/ProgressBar';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import Touchable from '../ui/Touchable';
import figureOf from './figureOf';
import OptInSwitch from './OptInSwitch';

function Requirement({ label, reached, required }) {
  return (
    <Stack gap={4}>
      <KeyValue label={label} value={`${Math.min(reached, required)} / ${required}`} />
      <ProgressBar label={label} value={Math.min(1, reached / required)} />
    </Stack>
  );
}

function summaryOf(standing, t) {
  const { master, total, eligible, days, requiredDays } = standing;
  if (master) return t('myStanding.rankOf', { rank: master.rank, total });
  if (eligible) return t('myStanding.ready');
  return t('myStanding.progress', {
    days: Math.min(days, requiredDays),
    requiredDays,
    trades: Math.min(standing.closingTrades, standing.requiredClosingTrades),
    requiredTrades: standing.requiredClosingTrades,
  });
}

/** The user's own card under the ranking: their rank or their progress, opening the opt-in. */
export default function MyStanding({ standing, order, pinned }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const profile = useProfile();
  const [open, setOpen] = useState(false);
  const { master } = standing;
  const title = t(master ? 'myStanding.ranked' : 'myStanding.title');
  const summary = summaryOf(standing, t);
  const figure = master && figureOf(master, order, { t, format });

  function goTo(...screen) {
    setOpen(false);
    navigation.navigate(...screen);
  }

  return (
    <>
      <Touchable
        label={`${title}, ${summary}`}
        onPress={() => setOpen(true)}
        style={[styles.card, pinned && styles.pinned]}
      >
        <Icon name="crown-outline" tone="gold" size={24} />
        <View style={styles.text}>
          <AppText variant="tiny" tone="teal">
            {title}
          </AppText>
          <AppText variant="label">{summary}</AppText>
        </View>
        {figure && (
          <AppText variant="strong" tone={figure.tone} numeric>
            {figure.value}
          </AppText>
        )}
        <Icon name="chevron-up" tone="muted" />
      </Touchable>

      <Sheet visible={open} onClose={() => setOpen(false)} title={title}>
        {master ? (
          <Stack gap={8}>
            <MenuRow
              icon="account-eye-outline"
              label={t('myStanding.publicProfile')}
              onPress={() => goTo('MasterProfile', { id: profile.id })}
            />
            <MenuRow
              icon="account-group-outline"
              label={t('masters.sort.followers')}
              value={format.number(master.followers)}
              onPress={() => goTo('Followers')}
            />
          </Stack>
        ) : (
          <Stack>
            <AppText tone="muted">{t('myStanding.why')}</AppText>
            <Requirement
              label={t('myStanding.days')}
              reached={standing.days}
              required={standing.requiredDays}
            />
            <Requirement
              label={t('myStanding.trades')}
              reached={standing.closingTrades}
              required={standing.requiredClosingTrades}
            />
          </Stack>
        )}
        <OptInSwitch optedIn={standing.optedIn} isMaster={standing.isMaster} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    ...cardSurface,
    backgroundColor: tint(colors.violet),
    borderColor: colors.leadBorder,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  pinned: { marginHorizontal: spacing.side, marginVertical: spacing.sm },
  text: { flex: 1 },
});
