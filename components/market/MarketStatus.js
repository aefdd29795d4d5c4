import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { dayNumber } from '../../rules/calendar';
import { colors } from '../../styles/theme';
import AppText from '../ui/AppText';
import Row from '../ui/Row';

function nextChangeKey({ hours, open }) {
  if (hours === 'always') return 'market.rollsAt';
  return open ? 'market.closesAt' : 'market.opensAt';
}

/** Open or closed, the next change, and the reminder that no price here is real. */
export default function MarketStatus({ market }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { open, now, nextChange } = market;
  const showsDay = !open && dayNumber(nextChange) !== dayNumber(now);
  const time = `${showsDay ? `${format.day(nextChange)} ` : ''}${format.time(nextChange)}`;
  return (
    <Row between wrap gap={4}>
      <Row gap={6}>
        <View style={[styles.dot, { backgroundColor: open ? colors.up : colors.dim }]} />
        <AppText variant="tiny" tone="muted">
          {`${t(open ? 'market.open' : 'market.closed')} · ${t(nextChangeKey(market), { time })}`}
        </AppText>
      </Row>
      <AppText variant="tiny" tone="gold">
        {t('market.simulated')}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ dot: { borderRadius: 4, height: 8, width: 8 } });
