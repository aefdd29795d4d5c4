// What an admin may set on a tournament, and when a user may join it.
import { Refusal } from '../refusal.js';
import { checkWindow, completeWindow } from './periods.js';

export const MAX_NAME_LENGTH = 60;

const statusAt = (startAt, now) => (startAt <= now ? 'active' : 'upcoming');
const hasEnded = ({ status, stage, endAt }, now) =>
  status === 'finished' || stage === 'closing' || endAt <= now;

export function planTournament(draft, now) {
  const window = completeWindow(draft, now);
  checkWindow(window, now);
  return { ...draft, ...window, status: statusAt(window.startAt, now) };
}

function windowAfter(tournament, changes, now) {
  const { period = tournament.period, startAt = tournament.startAt } = changes;
  const moved = period !== tournament.period || +startAt !== +tournament.startAt;
  const keptEnd = moved && period !== 'custom' ? undefined : tournament.endAt;
  return completeWindow({ period, startAt, endAt: changes.endAt ?? keptEnd }, now);
}

/** The fields to store for an admin's edit. Sending a locked field back unchanged is allowed. */
export function reviseTournament(tournament, changes, now) {
  if (hasEnded(tournament, now)) throw new Refusal('tournamentFrozen', { status: 409 });
  const window = windowAfter(tournament, changes, now);
  const startMoved = +window.startAt !== +tournament.startAt;

  if (tournament.startAt <= now) {
    const metricChanged = changes.metric && changes.metric !== tournament.metric;
    const field = (metricChanged && 'metric') || (startMoved && 'startAt');
    if (field) throw new Refusal('tournamentLocked', { status: 409, field });
  } else if (window.startAt < now && tournament.entrants > 0) {
    // Nobody recorded what the entrants' portfolios were worth back then.
    throw new Refusal('tournamentStartPassed', { field: 'startAt' });
  }
  checkWindow(window, now);

  // With entrants, starting is the engine's work: it has their tallies to open.
  const status = tournament.entrants > 0 ? tournament.status : statusAt(window.startAt, now);
  return { ...changes, ...window, status };
}

export function checkJoinable(tournament, now) {
  if (hasEnded(tournament, now)) throw new Refusal('tournamentEnded', { status: 409 });
}
