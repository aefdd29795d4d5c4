export const STREAK_DAYS = 5;

export const DEFAULT_POINT_RULES = {
  trade: 1,
  tradeDailyCap: 20,
  copied: 2,
  streak: 5,
  ranks: [100, 50, 25],
};
