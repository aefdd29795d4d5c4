// Places order a leaderboard. A ranked entrant's place is their rank. Everyone else comes after
// them in joining order, so a newcomer has a place without anyone else's being read.
const FIRST_UNRANKED_PLACE = 1e9;

export const unrankedPlace = (joinOrder) => FIRST_UNRANKED_PLACE + joinOrder;

/**
 * Gives each `{score, joinOrder, qualifies}` its `rank` and `place`, best first.
 * A tie goes to whoever joined first. One who does not qualify has no rank.
 */
export function rankEntrants(entrants) {
  const ranked = entrants
    .filter((entrant) => entrant.qualifies)
    .sort((a, b) => b.score - a.score || a.joinOrder - b.joinOrder)
    .map((entrant, index) => ({ ...entrant, rank: index + 1, place: index + 1 }));
  const unranked = entrants
    .filter((entrant) => !entrant.qualifies)
    .sort((a, b) => a.joinOrder - b.joinOrder)
    .map((entrant) => ({ ...entrant, rank: null, place: unrankedPlace(entrant.joinOrder) }));
  return [...ranked, ...unranked];
}
