import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useInPractice from '../../hooks/useInPractice';
import useLessonMarks from '../../hooks/useLessonMarks';
import usePreference from '../../hooks/usePreference';
import IconLine from '../account/IconLine';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import SectionTitle from '../ui/SectionTitle';

const STEPS = [
  { name: 'practise', icon: 'school', tone: 'gold', screen: 'Practice' },
  { name: 'trade', icon: 'cart-outline', tone: 'up', screen: 'Market' },
  { name: 'follow', icon: 'crown', tone: 'accent', screen: 'Masters' },
];
const SHOWN = 2;

/** Leads a newcomer to a lesson, a first trade and a first follow, until each is done or skipped. */
export default function FirstSteps({ portfolio }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [skipped, setSkipped] = usePreference('firstStepsSkipped');
  const hidden = useInPractice() || skipped;
  const isDue = {
    practise: Object.keys(useLessonMarks()).length === 0,
    trade: portfolio.fills === 0,
    follow: portfolio.follows === 0,
  };
  const steps = STEPS.filter(({ name }) => isDue[name]).slice(0, SHOWN);
  if (hidden || steps.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('home.steps.title')}
        action={t('home.steps.skip')}
        onAction={() => setSkipped(true)}
      />
      {steps.map(({ name, screen, ...look }) => (
        <Card key={name} testID={`first-step-${name}`} onPress={() => navigation.navigate(screen)}>
          <IconLine title={t(`home.steps.${name}`)} text={t(`home.steps.${name}Text`)} {...look}>
            <Icon name="chevron-right" tone="muted" />
          </IconLine>
        </Card>
      ))}
    </>
  );
}
