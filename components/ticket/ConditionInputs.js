import { useTranslation } from 'react-i18next';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import { CHOICES, CONDITIONAL_KINDS } from '../../rules/ticket/form';
import { applyPreset, chooseKind, PRESETS } from '../../rules/ticket/shortcuts';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Chip from '../ui/Chip';
import Divider from '../ui/Divider';
import Field from '../ui/Field';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';
import Segmented from '../ui/Segmented';
import Stepper from '../ui/Stepper';
import PriceInput from './PriceInput';

const PRESET_ICONS = {
  dip: 'trending-down',
  breakout: 'rocket-launch-outline',
  stopLoss: 'shield-outline',
  takeProfit: 'flag-checkered',
};

function Choice({ ticket, name, values = CHOICES[name], onChange }) {
  const { t } = useTranslation();
  return (
    <Segmented
      small
      label={t(`ticket.fields.${name}`)}
      options={values.map((value) => ({ value, label: t(`ticket.choices.${value}`) }))}
      value={ticket.form[name]}
      onChange={onChange ?? ((value) => ticket.change({ [name]: value }))}
    />
  );
}

function PriceAndVolume({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { condPrice, condVolumeMin } = ticket.form;

  return (
    <>
      <Choice ticket={ticket} name="condPriceOp" />
      <PriceInput ticket={ticket} name="condPrice" />
      <Divider />
      <Field
        {...ticket.field('condVolumeMin')}
        // The full keyboard, for the M and K that a number pad lacks.
        inputMode="text"
        prefix="≥"
        placeholder={t('ticket.volumeExample')}
        help={t('ticket.volumeNow', { volume: format.number(ticket.setting.quote.volume) })}
      />
      {condPrice !== '' && condVolumeMin !== '' && <Choice ticket={ticket} name="condJoin" />}
    </>
  );
}

function ExitPair({ ticket }) {
  const { t } = useTranslation();
  return (
    <>
      <PriceInput ticket={ticket} name="stopLoss" />
      <PriceInput ticket={ticket} name="takeProfit" />
      <AppText variant="caption" tone="dim">
        {t('ticket.pairHelp')}
      </AppText>
    </>
  );
}

function TrailingStop({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, problems, price } = ticket.review;
  const isSet = draft.trailPct != null && !problems.trailPct;

  return (
    <>
      <Stepper
        {...ticket.stepper('trailPct')}
        help={isSet ? t('ticket.trailNow', { price: format.baht(toBaht(price)) }) : undefined}
      />
      <AppText variant="caption" tone="dim">
        {t('ticket.trailHelp')}
      </AppText>
    </>
  );
}

const INPUTS = { conditions: PriceAndVolume, pair: ExitPair, trail: TrailingStop };

export default function ConditionInputs({ ticket }) {
  const { t } = useTranslation();
  const { form, setting, change } = ticket;
  const Inputs = INPUTS[form.kind];

  return (
    <>
      <SectionTitle title={t('ticket.when')} />
      <Row wrap>
        {Object.keys(PRESETS[form.side]).map((name) => (
          <Chip
            key={name}
            icon={PRESET_ICONS[name]}
            label={t(`ticket.presets.${name}`)}
            onPress={() => change(applyPreset(form, name, setting))}
          />
        ))}
      </Row>
      <Card>
        {form.side === 'sell' && (
          <Choice
            ticket={ticket}
            name="kind"
            values={CONDITIONAL_KINDS}
            onChange={(kind) => change(chooseKind(form, kind, setting))}
          />
        )}
        <Inputs ticket={ticket} />
      </Card>
    </>
  );
}
