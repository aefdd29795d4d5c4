/** The ticket's parameters for a suggested copy, with the follow's limits that it has to warn of. */
export const copyTicket = ({ symbol, side, suggestedQty, budgetLeft, pastLossLimit }) => ({
  symbol,
  side,
  ...(suggestedQty > 0 && { qty: suggestedQty }),
  ...(budgetLeft != null && { budgetLeft }),
  ...(pastLossLimit && { pastLossLimit }),
});
