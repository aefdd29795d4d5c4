import { markAfter } from '../../rules/practice/progress.js';
import accounts from '../handlers/accounts.js';

export default {
  handlers: {
    'put /practice/lessons/:id'(world, call) {
      const { user, params, body } = call;
      const profile = world.profiles.get(user.id);
      const mark = markAfter(profile.lessons?.[params.id], body.passed);
      profile.lessons = { ...profile.lessons, [params.id]: mark };
      return accounts['get /profile'](world, call);
    },
  },
};
