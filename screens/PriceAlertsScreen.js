import { useTranslation } from 'react-i18next';
import PriceAlertRow from '../components/priceAlerts/PriceAlertRow';
import AppText from '../components/ui/AppText';
import EmptyState from '../components/ui/EmptyState';
import PagedList from '../components/ui/PagedList';
import Screen from '../components/ui/Screen';
import useLiveQuery from '../hooks/useLiveQuery';
import { MAX_PRICE_ALERTS } from '../rules/orders/validation';
import { useGetQuotesQuery } from '../store/marketApi';
import { useGetPriceAlertsQuery } from '../store/priceAlertsApi';

export default function PriceAlertsScreen({ navigation }) {
  const { t } = useTranslation();
  const alerts = useLiveQuery(useGetPriceAlertsQuery);
  const quotes = useLiveQuery(useGetQuotesQuery).data?.items;
  const used = alerts.data?.items.length;

  return (
    <Screen title={t('alerting.title')} scroll={false}>
      <PagedList
        query={alerts}
        renderItem={({ item }) => (
          <PriceAlertRow
            alert={item}
            quote={quotes?.find(({ symbol }) => symbol === item.symbol)}
          />
        )}
        header={
          used > 0 && (
            <AppText variant="caption" tone="muted">
              {t('alerting.used', { used, most: MAX_PRICE_ALERTS })}
            </AppText>
          )
        }
        empty={
          <EmptyState
            icon="bell-plus-outline"
            title={t('alerting.empty')}
            text={t('alerting.emptyHelp')}
            action={t('orders.openMarket')}
            onAction={() => navigation.navigate('Market')}
          />
        }
      />
    </Screen>
  );
}
