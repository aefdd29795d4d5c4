import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { colors } from '../../styles/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Row from '../ui/Row';
import { lessonText } from './practiceText';
import Strip from './Strip';

/** The ticket's parameters that hold a step's answer, if it is an order or a change to one. */
function ticketFor({ answer, screen }) {
  const [, collection, editId] = answer.url.split('/');
  if (collection !== 'orders') return null;
  return editId ? { ...screen[1], editId } : answer.data;
}

function Dots({ number, count }) {
  const { t } = useTranslation();
  return (
    <Row
      gap={4}
      role="img"
      aria-label={t('practice.step', { number, steps: count })}
      style={styles.dots}
    >
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.dot, index < number && styles.reached]} />
      ))}
    </Row>
  );
}

/** A lesson's prompt. On the ticket it is words alone, to leave room for the form. */
export default function Coach({ sitting, step, onTicket, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { plan, goOn } = sitting;
  const keys = [onTicket && `steps.${step.id}Ticket`, `steps.${step.id}`].filter(Boolean);
  const ticket = step.answer && ticketFor(step);

  const actions = (
    <Row>
      <Dots number={step.number} count={plan.steps.length} />
      {step.kind === 'remark' ? (
        <Button small title={t('practice.next')} testID="coach-next" onPress={goOn} />
      ) : (
        <Button
          small
          variant="ghost"
          title={t('practice.skip')}
          testID="coach-skip"
          onPress={goOn}
        />
      )}
      {ticket ? (
        <Button
          small
          title={t(ticket.editId ? 'practice.openOrder' : 'practice.fillIn')}
          testID="coach-fill"
          style={styles.shrink}
          onPress={() => navigation.navigate('OrderTicket', ticket)}
        />
      ) : null}
    </Row>
  );

  return (
    <Strip icon="school" testID="coach" below={!onTicket && step.kind !== 'stretch' && actions}>
      <AppText variant={onTicket ? 'caption' : 'body'}>
        {lessonText({ t, format }, plan.id, keys, step.figures)}
      </AppText>
    </Strip>
  );
}

const styles = StyleSheet.create({
  dots: { flexGrow: 1 },
  dot: { backgroundColor: colors.outline, borderRadius: 3, height: 6, width: 6 },
  reached: { backgroundColor: colors.gold },
  shrink: { flexShrink: 1 },
});
