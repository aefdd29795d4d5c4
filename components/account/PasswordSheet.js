import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import useForm from '../../hooks/useForm';
import useToast from '../../hooks/useToast';
import { changePassword } from '../../store/sessionActions';
import Field from '../ui/Field';
import SettingSheet from './SettingSheet';

const BLANK = { currentPassword: '', newPassword: '' };

export default function PasswordSheet({ visible, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useToast();
  const form = useForm(BLANK);

  const save = () =>
    form.submit(async (values) => {
      await dispatch(changePassword(values));
      form.setValues(BLANK);
      onClose();
      toast(t('account.passwordSaved'));
    });

  return (
    <SettingSheet title={t('account.changePassword')} onSave={save} {...{ form, visible, onClose }}>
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
