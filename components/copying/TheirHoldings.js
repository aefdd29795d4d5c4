import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import useFormat from '../../hooks/useFormat';
import useLiveQuery from '../../hooks/useLiveQuery';
import { useGetFollowHoldingsQuery } from '../../store/followsApi';
import { copyTicket } from '../alerts/copyTicket';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import Card from '../ui/Card';
import QueryState from '../ui/QueryState';
import Row from '../ui/Row';
import SectionTitle from '../ui/SectionTitle';

function Holding({ holding: { symbol, weightPct, heldQty, suggestedQty, note }, onBuy }) {
  const { t } = useTranslation();
  const format = useFormat();
  const facts = [
    t('follows.theirWeight', { weight: format.percent(weightPct, 1) }),
    heldQty > 0 && t('follows.alreadyHeld', { qty: format.number(heldQty) }),
    note ?? t('follows.suggested', { qty: format.number(suggestedQty) }),
  ];
  return (
    <Card testID="their-holding">
      <Row>
        <View style={styles.words}>
          <AppText variant="strong">{symbol}</AppText>
          <AppText variant="caption" tone="muted">
            {facts.filter(Boolean).join('\n')}
          </AppText>
        </View>
        {(suggestedQty > 0 || heldQty === 0) && (
          <Button
            small
            needsNetwork
            variant="secondary"
            title={t('follows.buySame')}
            onPress={onBuy}
          />
        )}
      </Row>
    </Card>
  );
}

/** For an alert-only follow, which buys nothing by itself. */
export default function TheirHoldings({ follow }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useLiveQuery(useGetFollowHoldingsQuery, follow.id);
  const buy = (holding) =>
    navigation.navigate('OrderTicket', {
      ...copyTicket({ ...query.data, ...holding, side: 'buy' }),
      followId: follow.id,
    });

  return (
    <>
      <SectionTitle title={t('follows.theirHoldings')} />
      <QueryState query={query}>
        {({ items }) =>
          items.length === 0 ? (
            <AppText tone="muted">{t('follows.theyHoldNothing')}</AppText>
          ) : (
            items.map((item) => (
              <Holding key={item.symbol} holding={item} onBuy={() => buy(item)} />
            ))
          )
        }
      </QueryState>
    </>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
