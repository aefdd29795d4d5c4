import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { toBaht } from '../../rules/money';
import { printField } from '../../rules/ticket/fields';
import { isSizedByRisk } from '../../rules/ticket/form';
import { SIZE_SHORTCUTS, sizeByRisk } from '../../rules/ticket/shortcuts';
import { qtyForShare } from '../../rules/ticket/sizing';
import { spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Chip from '../ui/Chip';
import Row from '../ui/Row';
import TicketCard from './TicketCard';
import TicketField from './TicketField';

export default function QuantityInput({ ticket }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { form, setting, review, change } = ticket;
  const { means } = setting;
  const qtyFor = (percent) => qtyForShare(review, percent, setting);
  const byRisk = isSizedByRisk(form);
  const held = review.protects ? 0 : means.owned - means.shares;

  return (
    <TicketCard>
      <TicketField
        ticket={ticket}
        name="qty"
        caption={t('ticket.upTo', { most: format.number(qtyFor(100)) })}
      />
      <Row gap={6}>
        {SIZE_SHORTCUTS.map((percent) => (
          <Button
            key={percent}
            small
            grow
            variant="secondary"
            title={`${percent}%`}
            label={t(`ticket.shareOf.${form.side}`, { percent })}
            disabled={qtyFor(percent) === 0}
            style={styles.share}
            onPress={() => change({ qty: printField('qty', qtyFor(percent)) })}
          />
        ))}
        {form.side === 'buy' && (
          <Chip
            label={t('ticket.byRisk')}
            selected={byRisk}
            onPress={() => change(byRisk ? { qty: review.qtyText } : sizeByRisk(form, means))}
          />
        )}
      </Row>
      {byRisk && <TicketField ticket={ticket} name="risk" caption={t('ticket.riskHelp')} />}
      <AppText variant="caption" tone="dim">
        {t(`ticket.means.${form.side === 'sell' && held > 0 ? 'held' : form.side}`, {
          cash: format.baht(toBaht(means.cash)),
          owned: format.number(means.owned),
          held: format.number(held),
        })}
      </AppText>
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  share: { paddingHorizontal: spacing.xs },
});
