import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { CHOICES } from '../../rules/ticket/form';
import { chooseType } from '../../rules/ticket/shortcuts';
import { sideTone } from '../orders/orderText';
import AppText from '../ui/AppText';
import Change from '../ui/Change';
import Row from '../ui/Row';
import Segmented from '../ui/Segmented';
import Stack from '../ui/Stack';
import Control from './Control';

export function TicketQuote({ quote }) {
  const format = useFormat();
  return (
    <View>
      <AppText variant="heading">{quote.symbol}</AppText>
      <Row gap={6}>
        <AppText variant="strong" numeric>
          {format.price(quote.last)}
        </AppText>
        <Change value={quote.changePct} />
      </Row>
    </View>
  );
}

/** The share, and the side and type. A copy keeps the Master's side, and an edit keeps both. */
export default function TicketHeading({ ticket, quote, sideIsFixed, typeIsFixed }) {
  const { t } = useTranslation();
  const { form, setting, change } = ticket;
  const sides = CHOICES.side.map((value) => ({
    value,
    label: t(`common.${value}`),
    tone: sideTone(value),
  }));

  return (
    <Stack gap={8}>
      <Row between wrap>
        <TicketQuote quote={quote} />
        {sideIsFixed ? (
          <AppText variant="heading" tone={sideTone(form.side)}>
            {t(`common.${form.side}`) + (typeIsFixed ? ` · ${t(`orders.kinds.${form.type}`)}` : '')}
          </AppText>
        ) : (
          <View testID="ticket-side" style={styles.side}>
            <Segmented
              label={t('ticket.side')}
              options={sides}
              value={form.side}
              onChange={(side) => change({ side })}
            />
          </View>
        )}
      </Row>
      {!typeIsFixed && (
        <Control name="type">
          <Segmented
            label={t('orders.facts.type')}
            options={CHOICES.type.map((value) => ({ value, label: t(`orders.kinds.${value}`) }))}
            value={form.type}
            onChange={(type) => change(chooseType(form, type, setting.quote))}
          />
        </Control>
      )}
      {!typeIsFixed && form.type !== 'conditional' && (
        <AppText variant="caption" tone="dim">
          {t(`ticket.typeHelp.${form.type}`)}
        </AppText>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  side: { width: '52%' },
});
