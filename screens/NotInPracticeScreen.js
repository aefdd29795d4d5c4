import { useTranslation } from 'react-i18next';
import EmptyState from '../components/ui/EmptyState';
import Screen from '../components/ui/Screen';

/** Where the practice room goes in place of a screen of the real account. */
export default function NotInPracticeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('practice.title')}>
      <EmptyState
        icon="school"
        title={t('errors.notInPractice')}
        action={t('practice.goOn')}
        onAction={() => navigation.goBack()}
      />
    </Screen>
  );
}
