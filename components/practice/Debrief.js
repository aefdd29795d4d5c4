import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useFormat from '../../hooks/useFormat';
import { LESSON_IDS } from '../../rules/practice/progress';
import { colorOf, colors, spacing, tint } from '../../styles/theme';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import SlideIn from '../ui/SlideIn';
import Comparison from './Comparison';
import { lessonText, marketName } from './practiceText';
import ShareCode from './ShareCode';

const MEDALS = {
  passed: { icon: 'check-decagram', tone: 'gold' },
  notYet: { icon: 'lightbulb-on-outline', tone: 'accent' },
  ahead: { icon: 'trophy', tone: 'gold' },
  behind: { icon: 'flag-checkered', tone: 'accent' },
  idle: { icon: 'sleep', tone: 'accent' },
};

function lessonWords(words, { id }, { passed, points }) {
  return {
    verdict: passed ? 'passed' : 'notYet',
    name: lessonText(words, id, 'title'),
    points: points.map(([key, figures]) => lessonText(words, id, `points.${key}`, figures)),
    moral: lessonText(words, id, 'moral'),
  };
}

function freePlayWords({ t, format }, plan, { traders: [you], index, fills, fees }) {
  const lead = you.percent - index.percent;
  return {
    verdict: (fills === 0 && 'idle') || (lead > 0 ? 'ahead' : 'behind'),
    name: marketName(t, plan),
    points: [t('practice.traded', { count: fills, fees: format.baht(fees) })],
    moral: t('practice.oneMarket'),
  };
}

export default function Debrief({ plan, result, onRestart, onOpenRoom, onGoLive, onLeave }) {
  const { t } = useTranslation();
  const format = useFormat();
  const insets = useSafeAreaInsets();
  const wordsOf = plan.mood ? freePlayWords : lessonWords;
  const { verdict, name, points, moral } = wordsOf({ t, format }, plan, result);
  const { icon, tone } = MEDALS[verdict];
  const nextId = !plan.mood && LESSON_IDS[LESSON_IDS.indexOf(plan.id) + 1];
  const mustRetry = verdict === 'notYet';

  return (
    <View
      testID="debrief"
      style={[styles.fill, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <Row gap={spacing.md}>
          <View style={[styles.medal, { backgroundColor: tint(colorOf(tone)) }]}>
            <SlideIn from={-40}>
              <Icon name={icon} size={38} tone={tone} />
            </SlideIn>
          </View>
          <View style={styles.fill}>
            <AppText variant="label" tone="muted">
              {name}
            </AppText>
            <AppText variant="title" role="heading">
              {t(`practice.verdicts.${verdict}`)}
            </AppText>
          </View>
        </Row>
        {points.map((point) => (
          <Row key={point} align="flex-start">
            <View style={styles.bullet} />
            <AppText style={styles.fill}>{point}</AppText>
          </Row>
        ))}
        <Comparison plan={plan} result={result} />
        <Banner icon="school" text={moral} />
        {plan.mood ? <ShareCode plan={plan} result={result} /> : null}
        <Button small variant="ghost" title={t('practice.goLive')} onPress={onGoLive} />
      </ScrollView>
      <Row style={styles.footer}>
        <Button
          grow
          variant={mustRetry ? 'primary' : 'secondary'}
          title={t('practice.again')}
          onPress={onRestart}
        />
        <Button
          grow
          variant={mustRetry ? 'secondary' : 'primary'}
          title={t(nextId ? 'practice.nextLesson' : 'practice.done')}
          onPress={nextId ? () => onOpenRoom(nextId) : onLeave}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, minWidth: 0 },
  content: { gap: spacing.md, padding: spacing.side },
  medal: {
    alignItems: 'center',
    borderRadius: 32,
    height: 64,
    justifyContent: 'center',
    width: 64,
  },
  bullet: { backgroundColor: colors.gold, borderRadius: 3, height: 6, marginTop: 8, width: 6 },
  footer: {
    borderTopColor: colors.hairline,
    borderTopWidth: 1,
    paddingHorizontal: spacing.side,
    paddingVertical: spacing.md,
  },
});
