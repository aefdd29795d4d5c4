import { clearNote, reportNotFound, reportOf, reportView } from '../../rules/masters/reports.js';
import { clearMasterNote } from '../copying.js';
import { change, findOne, newestFirst, removeWhere, where } from '../world.js';
import { requireMaster } from './masters.js';

function clearBio(world, desk, { authorId, text }) {
  const profile = world.profiles.get(authorId);
  if (profile.bio !== text) return false;
  delete profile.bio;
  desk.notify(authorId, 'bioCleared');
  return true;
}

function clearKeptNote(world, desk, report) {
  const order = findOne(world.orders, { _id: report.orderId });
  if (!clearNote(desk, order, report)) return false;
  for (const trade of where(world.trades, { orderId: order._id })) delete trade.note;
  clearMasterNote(world, order);
  return true;
}

/** A deleted account takes the reports on it along. */
const openReports = ({ reports, profiles }) =>
  reports.filter(({ authorId }) => profiles.has(authorId));

export default {
  'post /reports'(world, { body }) {
    if (!body.orderId) requireMaster(world, body.masterId);
    const report = reportOf(body, {
      profile: world.profiles.get(body.masterId),
      order: findOne(world.orders, { _id: body.orderId }),
    });
    if (findOne(world.reports, report)) return;
    world.reports.push({ _id: world.newId(), ...report, createdAt: world.market.now() });
  },

  'get /admin/reports': (world, { query }) =>
    newestFirst(openReports(world), query, (report) =>
      reportView(report, world.profiles.get(report.authorId).displayName),
    ),

  'delete /admin/reports/:id'(world, { user, params, query }) {
    const report = findOne(openReports(world), { _id: params.id });
    if (!report) throw reportNotFound();
    removeWhere(world.reports, { _id: params.id });
    const [clearText, action] = report.orderId
      ? [clearKeptNote, 'noteCleared']
      : [clearBio, 'bioCleared'];
    if (!query.clear || !change(world, (desk) => clearText(world, desk, report))) return;
    const entry = { adminId: user.id, action, userId: report.authorId, at: world.market.now() };
    world.actions.push({ _id: world.newId(), ...entry });
  },
};
