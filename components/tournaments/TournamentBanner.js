import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { radius, spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import BannerArt from '../ui/BannerArt';

const SKY_BY_METRIC = {
  nav: 'violet',
  winRate: 'teal',
  tradesPerMonth: 'rose',
  stocksPerMonth: 'amber',
};

export default function TournamentBanner({ tournament: { name, metric, startAt }, role }) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View style={styles.banner}>
      <BannerArt sky={SKY_BY_METRIC[metric]} />
      <AppText variant="heading" role={role}>
        {name}
      </AppText>
      <AppText variant="caption">{`${t(`tournaments.metrics.${metric}`)} · ${format.date(startAt)}`}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.sm,
    justifyContent: 'center',
    minHeight: 88,
    overflow: 'hidden',
    padding: spacing.md,
    paddingRight: 84,
  },
});
