import { Refusal } from '../../rules/refusal.js';
import { stepBody } from '../../rules/requests/market.js';
import { requestStep } from '../services/engine/scriptedSteps.js';

export default [
  {
    method: 'post',
    path: '/admin/market/step',
    access: 'admin',
    summary: 'Move the scripted market’s clock and publish one tick',
    body: stepBody,
    status: 200,
    handle(ctx, { body }) {
      if (ctx.config.marketMode !== 'scripted') {
        throw new Refusal('marketNotScripted', { status: 404 });
      }
      return requestStep(ctx, body);
    },
  },
];
