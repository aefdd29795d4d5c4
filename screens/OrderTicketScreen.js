import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { headlineOf, sideTone } from '../components/orders/orderText';
import AttachedExits from '../components/ticket/AttachedExits';
import ConditionInputs from '../components/ticket/ConditionInputs';
import PriceInput from '../components/ticket/PriceInput';
import QuantityInput from '../components/ticket/QuantityInput';
import ReadBack from '../components/ticket/ReadBack';
import SideAndType from '../components/ticket/SideAndType';
import TicketFooter from '../components/ticket/TicketFooter';
import TicketQuote from '../components/ticket/TicketQuote';
import ValidityInput from '../components/ticket/ValidityInput';
import AppText from '../components/ui/AppText';
import Banner from '../components/ui/Banner';
import Card from '../components/ui/Card';
import DiscardGuard from '../components/ui/DiscardGuard';
import LoadingOverlay from '../components/ui/LoadingOverlay';
import QueryState from '../components/ui/QueryState';
import Screen from '../components/ui/Screen';
import useFormat from '../hooks/useFormat';
import useLiveQuery from '../hooks/useLiveQuery';
import useSendTicket from '../hooks/useSendTicket';
import useTicket from '../hooks/useTicket';
import useToast from '../hooks/useToast';
import { isUnfilled } from '../rules/orders/conditions';
import { QUOTE_POLL_MS, useGetQuoteQuery } from '../store/marketApi';
import { ORDER_POLL_MS, useGetOrderQuery } from '../store/ordersApi';
import { useGetPortfolioQuery } from '../store/portfolioApi';

/** After a new order: Ticker Detail, in the ticket's place unless that is where it came from. */
function leaveTicket(navigation, { symbol, editId }) {
  const { routes, index } = navigation.getState();
  const previous = routes[index - 1];
  const cameFromTicker = previous?.name === 'TickerDetail' && previous.params.symbol === symbol;
  if (previous && (editId || cameFromTicker)) navigation.goBack();
  else navigation.replace('TickerDetail', { symbol });
}

function Ticket({ title, params, quote, portfolio, edited, navigation, onRefresh }) {
  const { t } = useTranslation();
  const format = useFormat();
  const toast = useToast();
  const { alertId, editId } = params;
  const ticket = useTicket({ link: { ...params, symbol: quote.symbol }, quote, portfolio, edited });
  const { side, type } = ticket.form;

  const { send, sent, busy } = useSendTicket(ticket, { alertId, editId });

  // In an effect, so that the guard below has stood down first.
  const finish = useEffectEvent(() => {
    toast(t(editId ? 'ticket.saved' : 'ticket.placed', { order: headlineOf(sent, t, format) }));
    leaveTicket(navigation, { symbol: sent.symbol, editId });
  });
  useEffect(() => {
    if (sent) finish();
  }, [sent]);

  const blocker =
    (edited && !isUnfilled(edited) && t('errors.orderFinished')) ||
    (quote.market.stale && t('errors.pricesStale'));

  return (
    <Screen
      title={title}
      onRefresh={onRefresh}
      footer={<TicketFooter ticket={ticket} isEdit={!!edited} blocker={blocker} onSend={send} />}
    >
      <TicketQuote quote={quote} />
      {alertId && <Banner tone="accent" icon="content-copy" text={t(`ticket.copying.${side}`)} />}
      {!quote.market.open && <Banner tone="gold" icon="clock-outline" text={t('ticket.closed')} />}
      {edited ? (
        <AppText variant="heading" tone={sideTone(side)}>
          {t(`common.${side}`)} · {t(`orders.kinds.${type}`)}
        </AppText>
      ) : (
        <SideAndType ticket={ticket} sideIsFixed={!!alertId} />
      )}
      <QuantityInput ticket={ticket} />
      {type === 'limit' && (
        <Card>
          <PriceInput ticket={ticket} name="limitPrice" />
        </Card>
      )}
      {type === 'conditional' && <ConditionInputs ticket={ticket} />}
      <ReadBack ticket={ticket} quote={quote} />
      {type !== 'market' && <ValidityInput ticket={ticket} />}
      {side === 'buy' && <AttachedExits ticket={ticket} />}
      <LoadingOverlay visible={busy} />
      <DiscardGuard unsaved={!sent && ticket.isWorthKeeping} message={t('ticket.unsent')} />
    </Screen>
  );
}

export default function OrderTicketScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const { symbol, editId } = params;
  const title = t(editId ? 'ticket.editTitle' : 'ticket.title');
  const quote = useLiveQuery(useGetQuoteQuery, symbol, QUOTE_POLL_MS);
  const portfolio = useLiveQuery(useGetPortfolioQuery, undefined, ORDER_POLL_MS);
  const edited = useLiveQuery(useGetOrderQuery, editId, ORDER_POLL_MS, { skip: !editId });

  const queries = editId ? [quote, portfolio, edited] : [quote, portfolio];
  const refresh = () => Promise.all(queries.map((query) => query.refetch()));
  const awaited = queries.find((query) => !query.currentData);
  if (awaited) {
    return (
      <Screen title={title} onRefresh={refresh}>
        <QueryState query={awaited}>{() => null}</QueryState>
      </Screen>
    );
  }

  return (
    <Ticket
      // Other parameters are another order, with its own form and idempotency key.
      key={JSON.stringify(params)}
      title={title}
      params={params}
      quote={quote.data}
      portfolio={portfolio.data}
      edited={edited.data}
      navigation={navigation}
      onRefresh={refresh}
    />
  );
}
