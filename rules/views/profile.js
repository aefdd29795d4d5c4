import { pointsToday } from '../desk/points.js';
import { masterProgress } from '../masters/eligibility.js';

/** A profile as its owner sees it. */
export function profileView({ profile, portfolio, username, now }) {
  const eligibility = masterProgress({ portfolio, now });
  return {
    id: profile._id,
    authId: profile._id,
    username,
    displayName: profile.displayName,
    bio: profile.bio ?? null,
    locale: profile.locale,
    role: profile.role,
    isMaster: eligibility.isMaster,
    masterSince: eligibility.masterSince,
    optedIn: eligibility.optedIn,
    eligibility,
    suspended: profile.suspended,
    points: portfolio.points,
    pointsToday: pointsToday(portfolio, now),
    lessons: profile.lessons ?? {},
    createdAt: profile.createdAt,
  };
}
