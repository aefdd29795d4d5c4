import i18n from '../services/i18n';
import { api } from './api';
import { profileReceived, sessionEnded, sessionStarted } from './session';
import { toastShown } from './toast';

const post = (url, data) => ({ url, method: 'post', data });

/** The server keeps no answer that holds a token. Signing in shows whether the password is set. */
const setsPassword = (username, password) => ({
  check: (ask) => ask(post('/auth/signin', { username, password })),
  whenDone: sessionStarted,
});

async function accountIsGone(ask) {
  const { error = { status: 404, code: 'neverArrived' } } = await ask({ url: '/profile' });
  return error.status === 401 ? { data: { ok: true } } : { error };
}

// Ending the session abandons every request, so the screen that sent this one never hears back.
const accountDeleted = () => (dispatch) => {
  dispatch(sessionEnded({ deleted: true }));
  dispatch(toastShown(i18n.t('account.deletion.done'), 'up'));
};

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation({
      query: (data) => ({
        ...post('/auth/signin', data),
        harmless: true,
        whenDone: sessionStarted,
      }),
    }),
    signUp: build.mutation({
      query: (data) => ({
        ...post('/auth/signup', data),
        ...setsPassword(data.username, data.password),
      }),
    }),
    resetPassword: build.mutation({
      query: (data) => ({
        ...post('/auth/reset', data),
        ...setsPassword(data.username, data.newPassword),
      }),
    }),
    changePassword: build.mutation({
      query: ({ username, ...data }) => ({
        ...post('/auth/password', data),
        ...setsPassword(username, data.newPassword),
      }),
    }),
    getProfile: build.query({ query: () => '/profile', providesTags: ['Profile', 'Points'] }),
    createProfile: build.mutation({
      query: (data) => ({ ...post('/profile', data), whenDone: profileReceived }),
    }),
    updateProfile: build.mutation({
      query: (data) => ({ url: '/profile', method: 'patch', data }),
      invalidatesTags: ['Profile', 'Masters', 'Alerts'],
    }),
    deleteAccount: build.mutation({
      query: () => ({
        url: '/account',
        method: 'delete',
        check: accountIsGone,
        whenDone: accountDeleted,
      }),
    }),
  }),
});

export const {
  useGetProfileQuery,
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
} = profileApi;
