import { useTranslation } from 'react-i18next';
import IconLine from '../account/IconLine';
import Badge from '../ui/Badge';
import Card from '../ui/Card';
import { lessonText } from './practiceText';

export default function LessonCard({ lesson: { id, icon, minutes }, number, mark, onPress }) {
  const { t } = useTranslation();
  const badge = {
    passed: { label: t('practice.passed'), tone: 'up', icon: 'check' },
    tried: { label: t('practice.tried'), tone: 'gold' },
  }[mark] ?? { label: t('practice.minutes', { minutes }) };
  return (
    <Card testID={`lesson-${id}`} onPress={onPress}>
      <IconLine
        icon={icon}
        tone={mark === 'passed' ? 'up' : 'accent'}
        title={`${number}. ${lessonText({ t }, id, 'title')}`}
        text={lessonText({ t }, id, 'goal')}
      >
        <Badge {...badge} />
      </IconLine>
    </Card>
  );
}
