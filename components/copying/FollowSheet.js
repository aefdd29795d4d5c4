import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import useInPractice from '../../hooks/useInPractice';
import usePreference from '../../hooks/usePreference';
import useToast from '../../hooks/useToast';
import { changedFields } from '../../rules/changedFields';
import { AlertNotifier } from '../../services/AlertNotifier';
import { useFollowMutation, useUpdateFollowMutation } from '../../store/followsApi';
import CopyPreview from '../masters/CopyPreview';
import MistakeLine from '../masters/MistakeLine';
import Spot from '../practice/Spot';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Segmented from '../ui/Segmented';
import Stack from '../ui/Stack';
import SwitchRow from '../ui/SwitchRow';
import { formOf, readForm, usesAmount } from './followForm';
import FormSheet from './FormSheet';
import HowCopyingWorks from './HowCopyingWorks';
import ProtectionFields from './ProtectionFields';
import SizeFields from './SizeFields';

const MODES = ['alert', 'auto'];

function ModeChoice({ form }) {
  const { t } = useTranslation();
  const { mode } = form.values;
  return (
    <Stack gap={6}>
      <Segmented
        label={t('follow.mode')}
        options={MODES.map((value) => ({ value, label: t(`follow.modes.${value}`) }))}
        value={mode}
        onChange={(value) => form.set('mode', value)}
      />
      <AppText variant="caption" tone="muted">
        {t(`follow.modeHelp.${mode}`)}
      </AppText>
    </Stack>
  );
}

function FollowForm({ master, follow, editing = Boolean(follow?.active), onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const navigation = useNavigation();
  const inPractice = useInPractice();
  const form = useForm(formOf(follow));
  const [notifyAlerts] = usePreference('notifyAlerts');
  const [startFollow] = useFollowMutation();
  const [updateFollow] = useUpdateFollowMutation();
  const { mode } = form.values;
  const { settings, faults } = readForm(form.values);
  const withAmount = usesAmount(form.values);
  const offersMirror = !editing && mode === 'auto' && !withAmount;
  const mirror = offersMirror && form.values.mirror;
  const masterName = master.displayName;

  async function start() {
    const { id } = await startFollow({ masterId: master.id, mirror, ...settings }).unwrap();
    toast(t(`follow.started.${mode}`, { masterName }));
    onClose();
    // Nothing is bought for them, so they see at once what they could buy.
    if (mode === 'alert') navigation.navigate('FollowDetail', { id });
    // The moment at which the question makes sense.
    if (notifyAlerts && !inPractice) AlertNotifier.requestPermission();
  }

  async function edit() {
    const changes = changedFields(readForm(form.opened).settings, settings);
    await updateFollow({ id: follow.id, ...changes }).unwrap();
    toast(t('follow.saved'));
    onClose();
  }

  function save() {
    const texts = Object.entries(faults).map(([name, code]) => [name, t(`errors.${code}`)]);
    if (texts.length > 0) form.setErrors(Object.fromEntries(texts));
    else form.submit(editing ? edit : start);
  }

  return (
    <FormSheet
      form={form}
      onClose={onClose}
      title={t(editing ? 'follow.editTitle' : 'follow.title', { masterName })}
      action={
        <Spot name="follow-send">
          <Button
            needsNetwork
            loading={form.busy}
            title={t(editing ? 'common.save' : `follow.start.${mode}`)}
            onPress={save}
          />
        </Spot>
      }
    >
      {!editing && <MistakeLine master={master} />}
      {/* An amount is changed by adding funds or taking them out. */}
      {!(editing && withAmount) && (
        <>
          <ModeChoice form={form} />
          <Spot name="follow-amount">
            <SizeFields form={form} settings={settings} canChoose={!editing && mode === 'auto'} />
          </Spot>
        </>
      )}
      {offersMirror && (
        <SwitchRow
          label={t('follow.mirror')}
          help={t('follow.mirrorHelp')}
          value={mirror}
          onChange={(on) => form.set('mirror', on)}
        />
      )}
      <ProtectionFields form={form} />
      {(!editing || follow.active) && (
        <CopyPreview
          masterId={master.id}
          way={withAmount ? 'amount' : 'allocation'}
          settings={{
            ...readForm(form.values, { bothWays: true }).settings,
            mirror: form.values.mirror,
          }}
        />
      )}
      <HowCopyingWorks context={withAmount ? 'amount' : mode} />
    </FormSheet>
  );
}

/**
 * Starts a follow on `master` ({id, displayName}) or edits `follow`, and opens afresh each time. A
 * stopped follow is started again, unless `editing` says otherwise.
 */
export default function FollowSheet({ visible, ...props }) {
  return visible ? <FollowForm {...props} /> : null;
}
