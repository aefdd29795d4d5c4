import { lessonParams, lessonResultBody } from '../../rules/requests/practice.js';
import { readProfile } from '../services/accounts/profiles.js';
import { recordLesson } from '../services/lessons.js';

export default [
  {
    method: 'put',
    path: '/practice/lessons/:id',
    access: 'user',
    summary: 'Keep the result of a lesson on your profile. A pass is never taken back',
    params: lessonParams,
    body: lessonResultBody,
    async handle(ctx, { user, params, body }) {
      await recordLesson(ctx, user.id, params.id, body.passed);
      return readProfile(ctx, user.id);
    },
  },
];
