import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import useProfile from '../../hooks/useProfile';
import useToast from '../../hooks/useToast';
import { BIO_MAX } from '../../rules/displayName';
import { useUpdateProfileMutation } from '../../store/profileApi';
import SettingSheet from '../account/SettingSheet';
import ConfirmDialog from '../ui/ConfirmDialog';
import Field from '../ui/Field';
import MenuRow from '../ui/MenuRow';

function BioSheet({ bio, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm({ bio });
  const [leaving, setLeaving] = useState(false);
  const [updateProfile] = useUpdateProfileMutation();

  const save = () =>
    form.submit(async (values) => {
      if (form.changed) await updateProfile(values).unwrap();
      onClose();
      toast(t('bio.saved'));
    });

  // In the sheet's place, since two modals that close at once can freeze an iPhone.
  if (leaving) {
    return (
      <ConfirmDialog
        danger
        visible
        title={t('common.discardTitle')}
        message={t('bio.unsaved')}
        confirmLabel={t('common.discard')}
        cancelLabel={t('common.keepEditing')}
        onConfirm={onClose}
        onCancel={() => setLeaving(false)}
      />
    );
  }

  return (
    <SettingSheet
      title={t('bio.title')}
      onSave={save}
      form={form}
      onClose={() => (form.changed ? setLeaving(true) : onClose())}
    >
      <Field
        multiline
        autoCapitalize="sentences"
        label={t('bio.label')}
        help={t('bio.help', { length: [...form.values.bio].length, max: BIO_MAX })}
        {...form.field('bio')}
      />
    </SettingSheet>
  );
}

/** Opens the user's own bio for editing. */
export default function BioRow() {
  const { t } = useTranslation();
  const { bio } = useProfile();
  const [editing, setEditing] = useState(false);
  return (
    <>
      <MenuRow
        icon="card-text-outline"
        label={t(bio ? 'bio.edit' : 'bio.add')}
        onPress={() => setEditing(true)}
      />
      {editing && <BioSheet bio={bio ?? ''} onClose={() => setEditing(false)} />}
    </>
  );
}
