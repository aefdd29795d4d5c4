/** The ticket's parameters for a suggested copy, with the follow's limits on a buy. */
export const copyTicket = ({
  symbol,
  side,
  suggestedQty,
  budgetLeft,
  pastLossLimit,
  followCash,
}) => ({
  symbol,
  side,
  ...(suggestedQty > 0 && { qty: suggestedQty }),
  ...(budgetLeft != null && { budgetLeft }),
  ...(followCash != null && { followCash }),
  ...(pastLossLimit && { pastLossLimit }),
});
