import { pointsToday } from '../desk/points.js';

export const pointEntryView = ({
  _id,
  profileId,
  reason,
  amount,
  at,
  copies,
  tournamentId,
  rank,
}) => ({
  id: _id,
  profileId,
  reason,
  amount,
  at,
  copies,
  tournamentId,
  rank,
});

export const pointsView = (portfolio, { rules, now }) => ({
  balance: portfolio.points,
  today: pointsToday(portfolio, now),
  rules,
});
