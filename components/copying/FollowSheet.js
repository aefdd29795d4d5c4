import { useTranslation } from 'react-i18next';
import useForm from '../../hooks/useForm';
import useFormat from '../../hooks/useFormat';
import usePreference from '../../hooks/usePreference';
import useToast from '../../hooks/useToast';
import { buyAmount } from '../../rules/copying/sizeBuy';
import { toBaht, toSatang } from '../../rules/money';
import { AlertNotifier } from '../../services/AlertNotifier';
import { useFollowMutation, useUpdateFollowMutation } from '../../store/followsApi';
import { useGetPortfolioQuery } from '../../store/portfolioApi';
import CopyPreview from '../masters/CopyPreview';
import AppText from '../ui/AppText';
import Banner from '../ui/Banner';
import Button from '../ui/Button';
import Field from '../ui/Field';
import Row from '../ui/Row';
import Segmented from '../ui/Segmented';
import Sheet from '../ui/Sheet';
import Stack from '../ui/Stack';
import SwitchRow from '../ui/SwitchRow';
import { formOf, readForm } from './followForm';
import HowCopyingWorks from './HowCopyingWorks';
import ProtectionFields from './ProtectionFields';

const MODES = ['alert', 'auto'];
const HALF = { flex: 1 };

function NextBuy({ settings: { allocationPct, perTradeCapThb } }) {
  const { t } = useTranslation();
  const format = useFormat();
  const cash = useGetPortfolioQuery().data?.availableCash;
  if (cash === undefined || !allocationPct || !perTradeCapThb) return null;
  const amount = buyAmount(
    { allocationPct, perTradeCap: toSatang(perTradeCapThb) },
    toSatang(cash),
  );
  const whole = (baht) => format.bahtShort(Math.floor(baht));
  return (
    <AppText variant="caption" tone="muted">
      {t('follow.nextBuy', { amount: whole(toBaht(amount)), cash: whole(cash) })}
    </AppText>
  );
}

function FollowForm({ master, follow, initial, visible, onClose }) {
  const { t } = useTranslation();
  const toast = useToast();
  const form = useForm(initial);
  const [notifyAlerts] = usePreference('notifyAlerts');
  const [startFollow] = useFollowMutation();
  const [updateFollow] = useUpdateFollowMutation();
  const { mode, mirror } = form.values;
  const { settings, faults } = readForm(form.values);
  const masterName = master.displayName;
  const fault = form.error ?? (Object.keys(form.errors).length > 0 && t('follow.checkFields'));

  async function save() {
    const texts = Object.entries(faults).map(([name, code]) => [name, t(`errors.${code}`)]);
    if (texts.length > 0) return form.setErrors(Object.fromEntries(texts));
    const send = () =>
      follow
        ? updateFollow({ id: follow.id, ...settings })
        : startFollow({ masterId: master.id, mirror, ...settings });
    if (!(await form.submit(() => send().unwrap()))) return undefined;

    toast(t(follow ? 'follow.saved' : `follow.started.${mode}`, { masterName }));
    onClose();
    // The moment at which the question makes sense.
    return !follow && notifyAlerts && AlertNotifier.requestPermission();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={t(follow ? 'follow.editTitle' : 'follow.title', { masterName })}
      footer={
        <Stack gap={8}>
          <Banner tone="down" text={fault} />
          <Button
            needsNetwork
            loading={form.busy}
            title={t(follow ? 'common.save' : `follow.start.${mode}`)}
            onPress={save}
          />
        </Stack>
      }
    >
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
      <Stack gap={6}>
        <Row gap={12} align="flex-start">
          <Field
            numeric
            style={HALF}
            label={t('follow.allocationPct')}
            suffix="%"
            {...form.field('allocationPct')}
          />
          <Field
            numeric
            style={HALF}
            label={t('follow.perTradeCapThb')}
            prefix="฿"
            {...form.field('perTradeCapThb')}
          />
        </Row>
        <NextBuy settings={settings} />
      </Stack>
      <CopyPreview
        masterId={master.id}
        allocationPct={settings.allocationPct}
        perTradeCapThb={settings.perTradeCapThb}
      />
      <ProtectionFields form={form} />
      {!follow && (
        <SwitchRow
          label={t('follow.mirror')}
          help={t('follow.mirrorHelp')}
          value={mirror}
          onChange={(on) => form.set('mirror', on)}
        />
      )}
      <HowCopyingWorks mode={mode} />
    </Sheet>
  );
}

/**
 * Starts a follow on `master` ({id, displayName}) or edits `follow`. What was typed stays when the
 * sheet is closed, until the saved settings change. A stopped follow is started afresh.
 */
export default function FollowSheet({ follow, ...props }) {
  const initial = formOf(follow);
  const edited = follow?.active ? follow : undefined;
  return <FollowForm key={JSON.stringify(initial)} follow={edited} initial={initial} {...props} />;
}
