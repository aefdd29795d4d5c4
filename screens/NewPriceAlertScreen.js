import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { conditionClause } from '../components/orders/orderText';
import PriceAlertRow from '../components/priceAlerts/PriceAlertRow';
import Likelihood from '../components/ticket/Likelihood';
import PriceAndVolume from '../components/ticket/PriceAndVolume';
import Remark from '../components/ticket/Remark';
import TicketCard from '../components/ticket/TicketCard';
import { TicketQuote } from '../components/ticket/TicketHeading';
import AppText from '../components/ui/AppText';
import Banner from '../components/ui/Banner';
import Button from '../components/ui/Button';
import Card from '../components/ui/Card';
import DiscardGuard from '../components/ui/DiscardGuard';
import QueryState from '../components/ui/QueryState';
import Screen from '../components/ui/Screen';
import SectionTitle from '../components/ui/SectionTitle';
import Stack from '../components/ui/Stack';
import useFormat from '../hooks/useFormat';
import useLiveQuery from '../hooks/useLiveQuery';
import useTicket from '../hooks/useTicket';
import useTicketSetting from '../hooks/useTicketSetting';
import useToast from '../hooks/useToast';
import { formOf } from '../rules/ticket/form';
import { useGetQuoteQuery } from '../store/marketApi';
import { useGetPriceAlertsQuery, useSetPriceAlertMutation } from '../store/priceAlertsApi';

function AlreadySet({ quote, navigation }) {
  const { t } = useTranslation();
  const all = useLiveQuery(useGetPriceAlertsQuery).data?.items ?? [];
  if (all.length === 0) return null;
  return (
    <>
      <SectionTitle
        title={t('alerting.yours')}
        action={t('common.seeAll')}
        onAction={() => navigation.navigate('PriceAlerts')}
      />
      {all
        .filter(({ symbol }) => symbol === quote.symbol)
        .map((alert) => (
          <PriceAlertRow key={alert.id} alert={alert} quote={quote} />
        ))}
    </>
  );
}

function NewPriceAlert({ quote, navigation }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const [setAlert, { isLoading, isSuccess }] = useSetPriceAlertMutation();
  const inFlight = useRef(false);
  const { symbol } = quote;

  // An alert is a conditional order's trigger, without the order.
  const ticket = useTicket(() => formOf({ symbol, type: 'conditional' }), useTicketSetting(quote));
  const { side, type, qty, ...terms } = ticket.terms;
  const { isComplete, warnings } = ticket.review;

  async function save() {
    if (!ticket.isSendable) return ticket.showProblems();
    if (inFlight.current) return undefined;
    inFlight.current = true;
    const { error } = await setAlert(terms);
    inFlight.current = !error;
    return ticket.setRefusal(error);
  }

  // In an effect, so that the guard below has stood down first.
  const finish = useEffectEvent(() => {
    toast(t('alerting.saved', { symbol }));
    navigation.goBack();
  });
  useEffect(() => {
    if (isSuccess) finish();
  }, [isSuccess]);

  const footer = (
    <Stack gap={8}>
      <Banner tone="down" text={ticket.failure} />
      <Button needsNetwork title={t('alerting.save')} loading={isLoading} onPress={save} />
    </Stack>
  );

  return (
    <Screen title={t('alerting.new')} footer={footer}>
      <TicketQuote quote={quote} />
      <TicketCard>
        <PriceAndVolume ticket={ticket} />
        {isComplete && <Likelihood neverExpires ticket={ticket} />}
      </TicketCard>
      <Card lead>
        {isComplete && (
          <AppText variant="strong" testID="alert-sentence">
            {t('alerting.sentence', { symbol, when: conditionClause(terms, t, format) })}
          </AppText>
        )}
        {warnings.includes('alreadyMet') && (
          <Remark icon="alert-outline" tone="gold" text={t('alerting.alreadyMet')} />
        )}
        <Remark icon="bell-outline" text={t('alerting.help')} />
      </Card>
      <AlreadySet quote={quote} navigation={navigation} />
      <DiscardGuard unsaved={!isSuccess && ticket.isWorthKeeping} message={t('alerting.unsaved')} />
    </Screen>
  );
}

export default function NewPriceAlertScreen({ navigation, route }) {
  const { t } = useTranslation();
  const query = useLiveQuery(useGetQuoteQuery, route.params.symbol);
  const quote = query.currentData;
  if (quote) return <NewPriceAlert key={quote.symbol} quote={quote} navigation={navigation} />;
  return (
    <Screen title={t('alerting.new')}>
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
