import { calendarFor } from '../rules/calendar';
import { highWaterFromApi, quoteFromApi } from '../rules/ticket/terms';
import useCompany from './useCompany';

/** The market as the ticket's rules read it, from the API's quote. `order` is one that already stands. */
export default function useTicketSetting(quote, order) {
  return {
    quote: quoteFromApi(quote),
    usualVolume: useCompany(quote.symbol)?.usualVolume,
    calendar: calendarFor(quote.market.hours),
    now: new Date(quote.market.now),
    highWater: highWaterFromApi(order, quote),
  };
}
