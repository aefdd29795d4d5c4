import { toSatang } from '../rules/money';
import { draftOfLink, formOfOrder } from '../rules/ticket/form';
import { openForm } from '../rules/ticket/shortcuts';
import { draftOf, meansFromApi } from '../rules/ticket/terms';
import { useGetOrdersQuery } from '../store/ordersApi';
import useTicket from './useTicket';
import useTicketSetting from './useTicketSetting';

/** A price alert that has gone off opens a limit order at its price: a sale, if the share is held. */
const linkOfAlert = (limitPrice, { shares }) => ({
  type: 'limit',
  limitPrice,
  ...(shares > 0 && { side: 'sell', qty: shares }),
});

/** When some shares are not free to sell, `holder` is the open order that has them. */
function useMeans(portfolio, symbol, edited) {
  const means = meansFromApi(portfolio, symbol, edited);
  const skip = means.shares === means.owned;
  const open = useGetOrdersQuery({ status: 'open', symbol }, { skip }).data?.items;
  const holder = open?.find(({ id, side }) => side === 'sell' && id !== edited?.id);
  return { ...means, holder: holder && draftOf(holder) };
}

/** The ticket for the order being `edited`, or for a new one filled in from the screen's `params`. */
export default function useOrderTicket({ params, quote, portfolio, edited }) {
  const { symbol } = quote;
  const { alertedAt, budgetLeft, pastLossLimit, followCash } = params;
  const ownMeans = useMeans(portfolio, symbol, edited);
  // A follow with an amount pays for its copies from the cash set aside for it.
  const means = followCash == null ? ownMeans : { ...ownMeans, cash: toSatang(followCash) };
  const follow = {
    budgetLeft: budgetLeft == null ? undefined : toSatang(budgetLeft),
    pastLossLimit: String(pastLossLimit) === 'true',
  };
  const setting = { ...useTicketSetting(quote, edited), means, follow };
  const link = { ...(alertedAt && linkOfAlert(alertedAt, means)), ...params, symbol };

  return useTicket(
    () => (edited ? formOfOrder(draftOf(edited)) : openForm(draftOfLink(link), setting)),
    setting,
    { isEdit: Boolean(edited) },
  );
}
