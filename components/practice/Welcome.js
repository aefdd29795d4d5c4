import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LESSON_IDS } from '../../rules/practice/progress';
import { radius, spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import BannerArt from '../ui/BannerArt';
import Button from '../ui/Button';
import Card from '../ui/Card';
import ProgressBar from '../ui/ProgressBar';

/** What the room is, how far the user has come, and the one thing to do next. */
export default function Welcome({ marks, onOpenRoom, onGoLive }) {
  const { t } = useTranslation();
  const left = LESSON_IDS.filter((id) => marks[id] !== 'passed');
  const next = left.find((id) => !marks[id]) ?? left[0];
  const passed = LESSON_IDS.length - left.length;
  const progress = t('practice.progress', { passed, lessons: LESSON_IDS.length });
  return (
    <Card lead>
      <View style={styles.banner}>
        <BannerArt sky="amber" />
        <AppText variant="title">{t('practice.pitch')}</AppText>
      </View>
      <AppText variant="caption" tone="muted">
        {passed > 0 ? progress : t('practice.safe')}
      </AppText>
      {passed > 0 && (
        <ProgressBar tone="gold" value={passed / LESSON_IDS.length} label={progress} />
      )}
      {next ? (
        <Button
          title={t('practice.startLesson', { number: LESSON_IDS.indexOf(next) + 1 })}
          onPress={() => onOpenRoom(next)}
        />
      ) : (
        <Button title={t('practice.goLive')} onPress={onGoLive} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radius.md,
    justifyContent: 'center',
    minHeight: 96,
    overflow: 'hidden',
    paddingLeft: spacing.md,
    paddingRight: 96,
  },
});
