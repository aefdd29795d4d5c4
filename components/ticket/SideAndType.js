import { useTranslation } from 'react-i18next';
import { CHOICES } from '../../rules/ticket/form';
import { chooseSide, chooseType } from '../../rules/ticket/shortcuts';
import { sideTone } from '../orders/orderText';
import AppText from '../ui/AppText';
import Segmented from '../ui/Segmented';
import Stack from '../ui/Stack';

/** A copy keeps the side of the Master's trade, so it offers only the type. */
export default function SideAndType({ ticket, sideIsFixed }) {
  const { t } = useTranslation();
  const { form, setting, change } = ticket;

  return (
    <Stack gap={8}>
      {!sideIsFixed && (
        <Segmented
          label={t('ticket.side')}
          options={CHOICES.side.map((value) => ({
            value,
            label: t(`common.${value}`),
            tone: sideTone(value),
          }))}
          value={form.side}
          onChange={(side) => change(chooseSide(form, side))}
        />
      )}
      <Segmented
        label={t('orders.facts.type')}
        options={CHOICES.type.map((value) => ({ value, label: t(`orders.kinds.${value}`) }))}
        value={form.type}
        onChange={(type) => change(chooseType(form, type, setting.quote))}
      />
      <AppText variant="caption" tone="dim">
        {t(`ticket.typeHelp.${form.type}`)}
      </AppText>
    </Stack>
  );
}
