// A lesson can be finished offline, so its result waits on the device until the server has it.

import { api } from './api';
import { setPreference } from './preferences';
import { profileReceived } from './session';

const { recordLesson } = api.injectEndpoints({
  endpoints: (build) => ({
    recordLesson: build.mutation({
      query: ({ id, passed }) => ({
        url: `/practice/lessons/${id}`,
        method: 'put',
        data: { passed },
        harmless: true,
      }),
    }),
  }),
}).endpoints;

const NONE = [];
export const selectUnsent = ({ preferences }) => preferences.unsentLessons ?? NONE;

export const finishLesson = (result) => (dispatch, getState) =>
  dispatch(setPreference('unsentLessons', [...selectUnsent(getState()), result]));

export const sendLessonResult = (result) => async (dispatch, getState) => {
  const { data } = await dispatch(recordLesson.initiate(result, { track: false }));
  if (!data || data.id !== getState().session.profile?.id) return;
  dispatch(profileReceived(data));
  const left = selectUnsent(getState()).filter((other) => other !== result);
  dispatch(setPreference('unsentLessons', left));
};
