import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import usePreference from '../../hooks/usePreference';
import { useGetFollowsQuery } from '../../store/followsApi';
import IconLine from '../account/IconLine';
import Card from '../ui/Card';
import Icon from '../ui/Icon';
import SectionTitle from '../ui/SectionTitle';

/** Points a newcomer to a first trade and a first follow, until each is done or they skip it. */
export default function FirstSteps({ hasTraded }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [skipped, setSkipped] = usePreference('firstStepsSkipped');
  const { data: follows } = useGetFollowsQuery(undefined, { skip: skipped });
  const steps = [
    !hasTraded && { name: 'trade', icon: 'cart-outline', tone: 'up', screen: 'Market' },
    follows?.items.length === 0 && {
      name: 'follow',
      icon: 'crown',
      tone: 'gold',
      screen: 'Masters',
    },
  ].filter(Boolean);
  if (skipped || steps.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('home.steps.title')}
        action={t('home.steps.skip')}
        onAction={() => setSkipped(true)}
      />
      {steps.map(({ name, screen, ...look }) => (
        <Card key={name} onPress={() => navigation.navigate(screen)}>
          <IconLine title={t(`home.steps.${name}`)} text={t(`home.steps.${name}Text`)} {...look}>
            <Icon name="chevron-right" tone="muted" />
          </IconLine>
        </Card>
      ))}
    </>
  );
}
