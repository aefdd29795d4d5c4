import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useHeldClock } from '../../hooks/useRoomClock';
import { colors, radius, spacing } from '../../styles/theme';
import AppText from '../ui/AppText';

/** Tops every sheet in the room, and keeps its clock still while the sheet is open. */
export default function SheetMark({ sitting }) {
  const { t } = useTranslation();
  useHeldClock(sitting);
  return (
    <View style={styles.mark}>
      <AppText variant="label" tone="onBright" align="center">
        {t('practice.sheetMark')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    backgroundColor: colors.gold,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    padding: spacing.xs,
  },
});
