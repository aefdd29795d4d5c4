import { useTranslation } from 'react-i18next';
import useToast from '../../hooks/useToast';
import { useJoinTournamentMutation } from '../../store/tournamentsApi';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Stack from '../ui/Stack';

export default function JoinButton({ tournament: { id, name }, small }) {
  const { t } = useTranslation();
  const toast = useToast();
  const [join, { isLoading, error }] = useJoinTournamentMutation();

  async function onPress() {
    const { data } = await join(id);
    if (data) toast(t('tournaments.joinedToast', { name }));
  }

  return (
    <Stack gap={8}>
      <Banner tone="down" text={error?.message} />
      <Button
        small={small}
        label={small ? t('tournaments.joinNamed', { name }) : undefined}
        title={t('tournaments.join')}
        onPress={onPress}
        loading={isLoading}
        needsNetwork
      />
    </Stack>
  );
}
