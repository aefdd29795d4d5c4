import { HOUR } from '../../rules/calendar.js';
import { searchKeyOf } from '../../rules/foldText.js';
import { prizesOf } from '../../rules/tournaments/entries.js';
import { planTournament, reviseTournament } from '../../rules/tournaments/schedule.js';
import { adminActionView, adminUserView } from '../../rules/views/admin.js';
import { tournamentName } from '../../rules/views/tournaments.js';
import { setOptIn } from '../copying.js';
import { followerCount } from '../navs.js';
import { newestFirst, requireOne, where } from '../world.js';
import { setSuspension } from './lifecycle.js';
import { presentTournament, tournamentOf } from './tournaments.js';

const record = (world, { user }, action, about) =>
  world.actions.push({
    _id: world.newId(),
    adminId: user.id,
    action,
    at: world.market.now(),
    ...about,
  });

function savedTournament(world, call, action, tournament) {
  const name = tournamentName(tournament, (key) => world.translate(call.user.locale, key));
  record(world, call, action, { details: { tournamentId: tournament._id, name } });
  return presentTournament(world, tournament, call);
}

const usernameOf = (world, { _id }) => world.accounts.get(_id)?.username;
const presentUser = (world, profile) => adminUserView(profile, usernameOf(world, profile));

const suspending = (suspended) => (world, call) => {
  const { profileId: userId } = call.params;
  const profile = requireOne([...world.profiles.values()], { _id: userId }, 'userNotFound');
  if (profile.suspended !== suspended) {
    setSuspension(world, profile, suspended);
    record(world, call, suspended ? 'userSuspended' : 'userRestored', { userId });
  }
  return presentUser(world, profile);
};

export default {
  'post /admin/tournaments'(world, call) {
    const tournament = {
      _id: world.newId(),
      entrants: 0,
      ...planTournament(call.body, world.market.now()),
    };
    world.tournaments.push(tournament);
    return savedTournament(world, call, 'tournamentCreated', tournament);
  },

  'patch /admin/tournaments/:id'(world, call) {
    const tournament = tournamentOf(world, call);
    Object.assign(tournament, reviseTournament(tournament, call.body, world.market.now()));
    return savedTournament(world, call, 'tournamentEdited', tournament);
  },

  'get /admin/point-rules': (world) => world.pointRules,

  'put /admin/point-rules'(world, call) {
    for (const running of where(world.tournaments, { status: 'active' })) {
      running.prizes = prizesOf(running, world.pointRules);
    }
    world.pointRules = { ...world.pointRules, ...call.body };
    record(world, call, 'pointRulesSet', { details: world.pointRules });
    return world.pointRules;
  },

  'get /admin/users'(world, { query }) {
    const { q = '' } = query;
    const isMatch = (profile) =>
      [profile.nameKey, usernameOf(world, profile)].some((name) =>
        searchKeyOf(name).startsWith(searchKeyOf(q)),
      );
    const people = [...world.profiles.values()].filter(({ simulated }) => !simulated);
    return newestFirst(people.filter(isMatch), query, (profile) => presentUser(world, profile));
  },

  'post /admin/users/:profileId/suspension': suspending(true),
  'delete /admin/users/:profileId/suspension': suspending(false),

  'post /admin/users/:profileId/reset-code'(world, call) {
    const { profileId: userId } = call.params;
    const account = requireOne([...world.accounts.values()], { _id: userId }, 'notFound');
    const issued = {
      code: world.newId().slice(-12).toUpperCase(),
      expiresAt: new Date(+world.market.now() + HOUR),
    };
    account.resetCode = issued.code;
    record(world, call, 'resetCodeIssued', { userId });
    return issued;
  },

  'get /admin/actions'(world, { query }) {
    const names = new Map([...world.profiles].map(([id, { displayName }]) => [id, displayName]));
    return newestFirst(world.actions, query, (action) => adminActionView(action, names));
  },

  'get /admin/simulated-masters': (world) => ({
    items: world.bots.map((bot) => ({ ...bot, followers: followerCount(world, bot.id) })),
    next: null,
  }),

  'delete /admin/simulated-masters/:id'(world, call) {
    const bot = requireOne(world.bots, { id: call.params.id }, 'simulatedMasterNotFound');
    if (bot.retired) return;
    bot.retired = true;
    setOptIn(world, bot.id, false);
    record(world, call, 'masterRetired', { userId: bot.id, details: { name: bot.displayName } });
  },
};
