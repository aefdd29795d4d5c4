import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useForm from '../../hooks/useForm';
import { sendPassword } from '../../store/sessionActions';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Field from '../ui/Field';
import LoadingOverlay from '../ui/LoadingOverlay';
import Segmented from '../ui/Segmented';
import Sheet from '../ui/Sheet';
import InScreenModal from './InScreenModal';

const SENT_FIELDS = {
  signIn: ['username', 'password'],
  signUp: ['username', 'password'],
  resetPassword: ['username', 'code', 'newPassword'],
};

export default function SignInSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [mode, setMode] = useState('signIn');
  const form = useForm({ username: '', password: '', code: '', newPassword: '' });
  const resetting = mode === 'resetPassword';

  function switchTo(next) {
    form.clearErrors();
    setMode(next);
  }

  async function authenticate(values) {
    const body = Object.fromEntries(SENT_FIELDS[mode].map((name) => [name, values[name]]));
    const { error } = await dispatch(sendPassword(mode, body));
    if (!error) return;
    if (mode !== 'signIn') throw error;
    const reason = error.status === 401 ? '' : `\n${error.message}`;
    form.setError(t('signIn.failed') + reason);
  }

  const submit = () => form.submit(authenticate);

  return (
    <Sheet
      visible
      Host={InScreenModal}
      onClose={onClose}
      title={t(`signIn.titles.${mode}`)}
      footer={<Button title={t(`signIn.actions.${mode}`)} onPress={submit} />}
    >
      {resetting ? (
        <AppText tone="muted">{t('signIn.askAdmin')}</AppText>
      ) : (
        <Segmented
          options={['signIn', 'signUp'].map((value) => ({
            value,
            label: t(`signIn.actions.${value}`),
          }))}
          value={mode}
          onChange={switchTo}
        />
      )}
      <Field
        label={t('signIn.username')}
        icon="at"
        autoComplete="username"
        help={mode === 'signUp' && t('signIn.usernameHelp')}
        {...form.field('username')}
      />
      {resetting && (
        <Field
          label={t('signIn.code')}
          icon="key-outline"
          autoComplete="one-time-code"
          {...form.field('code')}
        />
      )}
      <Field
        secure
        label={t(resetting ? 'account.newPassword' : 'signIn.password')}
        icon="lock-outline"
        autoComplete={mode === 'signIn' ? 'current-password' : 'new-password'}
        help={mode !== 'signIn' && t('signIn.passwordHelp')}
        returnKeyType="go"
        onSubmitEditing={submit}
        {...form.field(resetting ? 'newPassword' : 'password')}
      />
      <Banner tone="down" text={form.error} />
      {mode !== 'signUp' && (
        <Button
          small
          variant="ghost"
          title={t(resetting ? 'signIn.backToSignIn' : 'signIn.forgot')}
          onPress={() => switchTo(resetting ? 'signIn' : 'resetPassword')}
        />
      )}
      <LoadingOverlay visible={form.busy} />
    </Sheet>
  );
}
