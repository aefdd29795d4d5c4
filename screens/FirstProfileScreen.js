import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';
import IconLine from '../components/account/IconLine';
import LanguageChoice from '../components/account/LanguageChoice';
import WelcomeLayout from '../components/account/WelcomeLayout';
import AppText from '../components/ui/AppText';
import Avatar from '../components/ui/Avatar';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import Field from '../components/ui/Field';
import Stack from '../components/ui/Stack';
import useForm from '../hooks/useForm';
import { useCreateProfileMutation } from '../store/profileApi';
import { chooseLanguage, endSession, fetchProfile } from '../store/sessionActions';
import { spacing } from '../styles/theme';

export default function FirstProfileScreen() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const form = useForm({ displayName: '' });
  const [createProfile] = useCreateProfileMutation();

  const submit = () =>
    form.submit(async (values) => {
      const { error } = await createProfile({ ...values, locale: i18n.language });
      // It was made meanwhile, perhaps on another device.
      if (error?.code === 'profileExists') await dispatch(fetchProfile()).unwrap();
      else if (error) throw error;
    });

  return (
    <WelcomeLayout
      footer={
        <>
          <Button title={t('firstProfile.start')} loading={form.busy} onPress={submit} />
          <Button
            small
            variant="ghost"
            title={t('account.signOut')}
            onPress={() => dispatch(endSession())}
          />
        </>
      }
    >
      <Stack gap={spacing.sm} style={styles.heading}>
        <Avatar name={form.values.displayName} size={88} />
        <AppText variant="headline" role="heading" align="center">
          {t('firstProfile.title')}
        </AppText>
      </Stack>
      <Field
        label={t('account.displayName')}
        help={t('account.displayNameHelp')}
        autoCapitalize="words"
        returnKeyType="go"
        onSubmitEditing={submit}
        {...form.field('displayName')}
      />
      <Stack gap={spacing.xs}>
        <AppText variant="label" tone="muted">
          {t('account.language')}
        </AppText>
        <LanguageChoice onChange={(language) => dispatch(chooseLanguage(language))} />
      </Stack>
      <Card lead>
        <IconLine
          icon="wallet"
          tone="gold"
          title={t('firstProfile.cash')}
          text={t('firstProfile.cashText')}
        />
      </Card>
      <Banner tone="down" text={form.error} />
    </WelcomeLayout>
  );
}

const styles = StyleSheet.create({ heading: { alignItems: 'center', marginTop: spacing.xl } });
