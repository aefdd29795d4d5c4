import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import useProfile from '../../hooks/useProfile';
import useToast from '../../hooks/useToast';
import { useUpdateProfileMutation } from '../../store/profileApi';
import Field from '../ui/Field';
import SettingSheet from './SettingSheet';

export default function DisplayNameSheet({ onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm({ displayName: useProfile().displayName });
  const [updateProfile] = useUpdateProfileMutation();

  const save = () =>
    form.submit(async (_values, changes) => {
      await updateProfile(changes).unwrap();
      onClose();
      toast(t('account.nameSaved'));
    });

  return (
    <SettingSheet title={t('account.changeName')} onSave={save} {...{ form, onClose }}>
      <Field
        label={t('account.displayName')}
        help={t('account.displayNameHelp')}
        autoCapitalize="words"
        onSubmitEditing={save}
        {...form.field('displayName')}
      />
    </SettingSheet>
  );
}
