import { markAfter } from '../../rules/practice/progress.js';
import { Profile } from '../models/Profile.js';

export const recordLesson = (ctx, profileId, lessonId, passed) =>
  ctx.bus.transaction(async (session, publish) => {
    const profile = await Profile.findById(profileId, 'lessons', { session }).lean();
    const mark = markAfter(profile?.lessons?.[lessonId], passed);
    await Profile.updateOne({ _id: profileId }, { [`lessons.${lessonId}`]: mark }, { session });
    publish('profileChanged', { ids: [profileId] });
  });
