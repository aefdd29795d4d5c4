import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { colors, radius, tint, toneOf } from '../../styles/theme';
import AppText from '../ui/AppText';
import SectionTitle from '../ui/SectionTitle';

// A month that moved this far, in percent, gets the deepest colour.
const FULL_COLOUR_AT = 12;

const washOf = (gain) =>
  tint(colors[toneOf(gain)], 0.08 + 0.24 * Math.min(1, Math.abs(gain) / FULL_COLOUR_AT));

export default function MonthlyReturns({ months }) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <>
      <SectionTitle title={t('masterProfile.monthly')} />
      <View style={styles.grid}>
        {months.map(({ month, returnPct }) => (
          <View key={month} style={styles.place}>
            <View accessible style={[styles.cell, { backgroundColor: washOf(returnPct) }]}>
              <AppText variant="tiny" tone="muted">
                {format.month(`${month}-01`)}
              </AppText>
              <AppText variant="strong" numeric>
                {format.signedPercent(returnPct)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -3 },
  place: { width: '33.33%', padding: 3 },
  cell: { alignItems: 'center', borderRadius: radius.sm, paddingVertical: 8 },
});
