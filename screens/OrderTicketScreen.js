import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { headlineOf, sentenceOf } from '../components/orders/orderText';
import TicketFooter from '../components/ticket/TicketFooter';
import TicketForm from '../components/ticket/TicketForm';
import TicketHeading from '../components/ticket/TicketHeading';
import useFillToast from '../components/ticket/useFillToast';
import Banner from '../components/ui/Banner';
import DiscardGuard from '../components/ui/DiscardGuard';
import LoadingOverlay from '../components/ui/LoadingOverlay';
import QueryState from '../components/ui/QueryState';
import Screen from '../components/ui/Screen';
import useFormat from '../hooks/useFormat';
import useLiveQuery from '../hooks/useLiveQuery';
import useOrderTicket from '../hooks/useOrderTicket';
import usePinned from '../hooks/usePinned';
import useSendTicket from '../hooks/useSendTicket';
import useToast from '../hooks/useToast';
import { isUnfilled } from '../rules/orders/conditions';
import { useGetQuoteQuery } from '../store/marketApi';
import { useGetOrderQuery } from '../store/ordersApi';
import { useGetPortfolioQuery } from '../store/portfolioApi';

// On a tall screen, a card that has just opened is scrolled only to this far below the top.
const REVEALED_AT = 190;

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
  const toastFill = useFillToast(portfolio);
  const pinned = usePinned();
  const scroller = useRef(null);
  const { alertId, followId, editId } = params;
  const isCopy = Boolean(alertId ?? followId);
  const ticket = useOrderTicket({ params, quote, portfolio, edited });
  const { send, sent, earlier, busy } = useSendTicket(ticket, params);

  // In an effect, so that the guard below has stood down first.
  const finish = useEffectEvent(({ order, outcome }) => {
    const words = { order: headlineOf(order, t, format), sentence: sentenceOf(order, t, format) };
    toast(t(`ticket.sent.${outcome}`, words), outcome === 'placedEarlier' ? 'down' : 'up');
    if (order.kind === 'market') toastFill(order);
    leaveTicket(navigation, { symbol: order.symbol, editId });
  });
  useEffect(() => {
    if (sent) finish(sent);
  }, [sent]);

  const blocker =
    (edited && !isUnfilled(edited) && t('errors.orderFinished')) ||
    (quote.market.stale && t('errors.pricesStale'));

  const footer = (
    <TicketFooter
      ticket={ticket}
      isEdit={Boolean(edited ?? earlier)}
      pinned={pinned}
      notice={earlier && t('ticket.stands', { sentence: sentenceOf(earlier, t, format) })}
      blocker={blocker}
      onSend={send}
    />
  );

  return (
    <Screen title={title} onRefresh={onRefresh} footer={footer} scrollRef={scroller}>
      <TicketHeading
        ticket={ticket}
        quote={quote}
        sideIsFixed={isCopy || Boolean(edited ?? earlier)}
        typeIsFixed={Boolean(edited ?? earlier)}
      />
      {isCopy && (
        <Banner tone="accent" icon="content-copy" text={t(`ticket.copying.${ticket.form.side}`)} />
      )}
      {!quote.market.open && <Banner tone="gold" icon="clock-outline" text={t('ticket.closed')} />}
      <TicketForm
        ticket={ticket}
        quote={quote}
        pinned={pinned}
        onReveal={(y) =>
          scroller.current.scrollTo({ y: pinned.consequences ? y - REVEALED_AT : y })
        }
      />
      <LoadingOverlay visible={busy} />
      <DiscardGuard unsaved={!sent && ticket.isWorthKeeping} message={t('ticket.unsent')} />
    </Screen>
  );
}

/** The order to edit, which another device may have changed since it was cached. */
function useFreshOrder(id) {
  const query = useLiveQuery(useGetOrderQuery, id, { skip: !id, refetchOnMountOrArgChange: true });
  const [cachedAt] = useState(query.fulfilledTimeStamp);
  const isFresh = query.fulfilledTimeStamp !== cachedAt;
  return isFresh ? query : { ...query, data: undefined, currentData: undefined };
}

function LoadedTicket({ params, navigation }) {
  const { t } = useTranslation();
  const title = t(params.editId ? 'ticket.editTitle' : 'ticket.title');
  const quote = useLiveQuery(useGetQuoteQuery, params.symbol);
  const portfolio = useLiveQuery(useGetPortfolioQuery);
  const edited = useFreshOrder(params.editId);

  const queries = params.editId ? [quote, portfolio, edited] : [quote, portfolio];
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

export default function OrderTicketScreen({ navigation, route: { params } }) {
  // Other parameters are another order, with its own form.
  return <LoadedTicket key={JSON.stringify(params)} params={params} navigation={navigation} />;
}
