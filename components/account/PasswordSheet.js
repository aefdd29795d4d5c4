import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useForm from '../../hooks/useForm';
import useProfile from '../../hooks/useProfile';
import useToast from '../../hooks/useToast';
import { sendPassword } from '../../store/sessionActions';
import Field from '../ui/Field';
import SettingSheet from './SettingSheet';

export default function PasswordSheet({ onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const { username } = useProfile();
  const form = useForm({ currentPassword: '', newPassword: '' });

  const save = () =>
    form.submit(async (values) => {
      await dispatch(sendPassword('changePassword', { username, ...values })).unwrap();
      onClose();
      toast(t('account.passwordSaved'));
    });

  return (
    <SettingSheet title={t('account.changePassword')} onSave={save} {...{ form, onClose }}>
      <Field
        secure
        label={t('account.currentPassword')}
        autoComplete="current-password"
        {...form.field('currentPassword')}
      />
      <Field
        secure
        label={t('account.newPassword')}
        help={t('signIn.passwordHelp')}
        autoComplete="new-password"
        onSubmitEditing={save}
        {...form.field('newPassword')}
      />
    </SettingSheet>
  );
}
