/** How many of the shares that the Follower bought by hand a copied sell may take. */
export const ownSharesAtStake = (follow, ownShares) => (follow.keepOwnShares ? 0 : ownShares);
