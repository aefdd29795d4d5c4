import { useTranslation } from 'react-i18next';
import { CONDITIONAL_KINDS, kindOnShow } from '../../rules/ticket/form';
import { PRESETS } from '../../rules/ticket/shortcuts';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import Choice from './Choice';
import ExitInputs from './ExitInputs';
import PriceAndVolume from './PriceAndVolume';

const PRESET_ICONS = {
  dip: 'trending-down',
  breakout: 'rocket-launch-outline',
  stopLoss: 'shield-outline',
  takeProfit: 'flag-checkered',
};

export default function ConditionInputs({ ticket }) {
  const { t } = useTranslation();
  const { form, setting, change } = ticket;
  const kind = kindOnShow(form);

  return (
    <>
      {form.side === 'sell' && <Choice ticket={ticket} name="kind" values={CONDITIONAL_KINDS} />}
      {(form.side === 'buy' || kind === 'bracket') && (
        <Row wrap gap={4} testID="ticket-presets">
          {Object.entries(PRESETS[form.side]).map(([name, preset]) => (
            <Chip
              key={name}
              icon={PRESET_ICONS[name]}
              label={t(`ticket.presets.${name}`)}
              onPress={() => change(preset(form, setting))}
            />
          ))}
        </Row>
      )}
      {kind === 'conditional' ? (
        <PriceAndVolume ticket={ticket} />
      ) : (
        <ExitInputs ticket={ticket} kind={kind} />
      )}
    </>
  );
}
