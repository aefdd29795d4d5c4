import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { colors, sizes, spacing, tint } from '../../styles/theme';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Row from '../ui/Row';
import { clockText } from './practiceText';
import SpeedSheet from './SpeedSheet';

/** Gold, as nothing in the real app is, and above every screen of the room. */
export default function RoomBar({ sitting, view, top, onLeave, onRestart }) {
  const { t } = useTranslation();
  const format = useFormat();
  const [choosing, setChoosing] = useState(false);
  const { running, canRun, progress, result } = view;
  return (
    <View testID="practice-bar" style={[styles.bar, { paddingTop: top }]}>
      <Row gap={0} style={styles.row}>
        <IconButton icon="close" tone="onBright" label={t('practice.leave')} onPress={onLeave} />
        <View style={styles.words}>
          <AppText variant="label" tone="onBright" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {t('practice.title')}
          </AppText>
          <AppText
            numeric
            variant="tiny"
            tone="onBright"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            testID="practice-clock"
          >
            {clockText({ t, format }, { ...view, days: sitting.plan.days })}
          </AppText>
        </View>
        {!result && (
          <>
            <IconButton
              icon="speedometer"
              tone="onBright"
              label={t('practice.speed')}
              onPress={() => setChoosing(true)}
            />
            <IconButton
              icon="skip-next"
              tone="onBright"
              label={t('practice.seek')}
              disabled={!canRun}
              onPress={sitting.seek}
            />
            <IconButton
              icon={running ? 'pause' : 'play'}
              tone="gold"
              label={t(running ? 'practice.pause' : 'practice.play')}
              disabled={!canRun}
              style={styles.play}
              onPress={running ? sitting.pause : sitting.play}
            />
          </>
        )}
      </Row>
      <View style={styles.track}>
        <View style={[styles.played, { width: `${progress * 100}%` }]} />
      </View>
      {choosing && (
        <SpeedSheet {...{ sitting, view, onRestart }} onClose={() => setChoosing(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.gold },
  row: { paddingRight: spacing.sm, paddingVertical: 3 },
  words: { flex: 1, minWidth: 0 },
  play: { backgroundColor: colors.onBright, borderRadius: sizes.touch / 2 },
  track: { backgroundColor: tint(colors.onBright, 0.18), height: 3 },
  played: { backgroundColor: colors.selected, height: 3 },
});
