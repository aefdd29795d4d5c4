import { idParams, page } from '../../rules/requests/fields.js';
import { closeReportQuery, reportBody } from '../../rules/requests/masters.js';
import { closeReport, listReports, reportText } from '../services/masters/reports.js';

export default [
  {
    method: 'post',
    path: '/reports',
    access: 'user',
    summary: "Report a Master's bio, or the note on one of their orders",
    body: reportBody,
    handle: (ctx, { body }) => reportText(ctx, body),
  },
  {
    method: 'get',
    path: '/admin/reports',
    access: 'admin',
    summary: 'Reported bios and notes that wait for an admin',
    query: page,
    handle: (ctx, { query }) => listReports(query),
  },
  {
    method: 'delete',
    path: '/admin/reports/:id',
    access: 'admin',
    summary: 'Close a report, and with `clear` remove its text',
    params: idParams,
    query: closeReportQuery,
    handle: (ctx, { user, params, query }) => closeReport(ctx, user, params.id, query),
  },
];
