import { deleteAccount } from '../services/lifecycle/deletion.js';
import { resetPortfolio } from '../services/lifecycle/reset.js';

export default [
  {
    method: 'post',
    path: '/portfolio/reset',
    access: 'trader',
    status: 200,
    summary: 'Cancel unfilled orders, clear positions and restore the starting cash',
    handle: (ctx, { user }) => resetPortfolio(ctx, user.id),
  },
  {
    method: 'delete',
    path: '/account',
    access: 'account',
    // A receipt would outlive the account.
    secret: true,
    summary: 'Delete your account and its data for good. Tournament entries stay, anonymised',
    handle: (ctx, { user }) => deleteAccount(ctx, user.id),
  },
];
