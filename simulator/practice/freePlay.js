import { CLIMATES } from '../../rules/market/parameters.js';

// Longer games tick less often, so that any of them can be replayed at once when it is resumed.
const PACES = {
  week: { days: 5, tickMinutes: 1, speed: 'dayAMinute' },
  month: { days: 20, tickMinutes: 5, speed: 'dayIn15' },
  quarter: { days: 60, tickMinutes: 15, speed: 'dayIn5' },
  year: { days: 245, tickMinutes: 50, speed: 'dayIn2' },
};

const BOTS = { styles: ['goodNews', 'newsTally', 'banks', 'rumours', 'allIn'], recordDays: 220 };

/** The plan of a free-play room, from what `readRoomCode` gives. */
export function freePlay({ code, mood, length }) {
  const { days, tickMinutes, speed } = PACES[length];
  const { driftPct = 0, ...climate } = CLIMATES[mood];
  return {
    id: code,
    mood,
    length,
    days,
    tickMinutes,
    // Chance grows with the root of time. So does this trend: as clear in a week, as likely in a year.
    climate: { ...climate, driftPct: driftPct * Math.sqrt(PACES.month.days / days) },
    bots: BOTS,
    steps: [{ id: 'play', speed }],
  };
}
