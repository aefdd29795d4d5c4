import { api } from './api';

const post = (url) => (data) => ({ url, method: 'post', data });

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation({ query: post('/auth/signin') }),
    signUp: build.mutation({ query: post('/auth/signup') }),
    resetPassword: build.mutation({ query: post('/auth/reset') }),
    changePassword: build.mutation({ query: post('/auth/password') }),
    signOut: build.mutation({ query: post('/auth/signout') }),
    getProfile: build.query({ query: () => '/profile', providesTags: ['Profile', 'Points'] }),
    createProfile: build.mutation({ query: post('/profile') }),
    updateProfile: build.mutation({
      query: (data) => ({ url: '/profile', method: 'patch', data }),
      invalidatesTags: ['Profile', 'Masters', 'Alerts'],
    }),
    deleteAccount: build.mutation({ query: () => ({ url: '/account', method: 'delete' }) }),
  }),
});

export const {
  useGetProfileQuery,
  useCreateProfileMutation,
  useUpdateProfileMutation,
  useDeleteAccountMutation,
} = profileApi;
