import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import { spacing } from '../../styles/theme';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Icon from '../ui/Icon';
import Row from '../ui/Row';
import ProtectButton from './ProtectButton';

/** A position's stop, or that it has none, and the baht at risk, with the one thing to do about it. */
export default function PositionGuard({ position }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { symbol, qty, stops, protectedQty, atRisk } = position;
  const [stop] = stops;
  const isProtected = protectedQty >= qty;
  const [firstToEnd] = stops.flatMap(({ expiresAt }) => expiresAt ?? []).sort();

  const state = [
    stop
      ? t(stop.kind === 'trailing' ? 'home.stop.trailing' : 'home.stop.at', {
          price: format.price(stop.price),
        })
      : t('home.stop.none'),
    stops.length > 1 && t('home.stop.more', { more: stops.length - 1 }),
    stop && !isProtected && t('home.stop.part', { qty: format.number(protectedQty) }),
    firstToEnd && t('home.stop.ends', { day: format.day(firstToEnd) }),
  ];
  const tone = isProtected && !firstToEnd ? 'teal' : 'gold';

  return (
    <Row testID={`guard-${symbol}`}>
      <Icon name={stop ? 'shield-check-outline' : 'shield-off-outline'} size={20} tone={tone} />
      <View style={styles.words}>
        <AppText variant="label" tone={tone}>
          {state.filter(Boolean).join(' · ')}
        </AppText>
        <AppText variant="caption" tone="muted">
          {t('home.atRisk', { baht: format.bahtShort(Math.round(atRisk)) })}
        </AppText>
      </View>
      {isProtected ? (
        <Button
          small
          variant="secondary"
          title={t('home.stop.see')}
          label={t('home.stop.seeOf', { symbol })}
          style={styles.action}
          onPress={() => navigation.navigate('OrderDetail', { id: stop.orderId })}
        />
      ) : (
        <ProtectButton
          key={[qty, ...stops.map(({ orderId }) => orderId)].join()}
          position={position}
          style={styles.action}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1 },
  action: { maxWidth: 150, paddingHorizontal: spacing.md },
});
