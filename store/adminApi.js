import { api, paged } from './api';

// What an admin reads is about other people, so none of it goes into the offline cache.
const read = (url, params) => ({ url: `/admin${url}`, params, cache: false });
const change = (build, tags, query) =>
  build.mutation({ query, invalidatesTags: ['Admin', ...tags] });
const providesTags = ['Admin'];

export const {
  useGetPointRulesQuery,
  useFindUsersInfiniteQuery,
  useGetSimulatedMastersQuery,
  useGetAdminActionsInfiniteQuery,
  useSaveTournamentMutation,
  useSavePointRulesMutation,
  useSetSuspensionMutation,
  useIssueResetCodeMutation,
  useRetireMasterMutation,
} = api.enhanceEndpoints({ addTagTypes: ['Admin'] }).injectEndpoints({
  endpoints: (build) => ({
    getPointRules: build.query({ query: () => read('/point-rules'), providesTags }),
    findUsers: build.infiniteQuery(paged((q) => read('/users', { q }), { providesTags })),
    getSimulatedMasters: build.query({ query: () => read('/simulated-masters'), providesTags }),
    getAdminActions: build.infiniteQuery(paged(() => read('/actions'), { providesTags })),

    saveTournament: change(build, ['Tournaments'], ({ id, ...data }) => ({
      url: id ? `/admin/tournaments/${id}` : '/admin/tournaments',
      method: id ? 'patch' : 'post',
      data,
    })),
    savePointRules: change(build, ['Points', 'Tournaments'], (data) => ({
      url: '/admin/point-rules',
      method: 'put',
      data,
    })),
    setSuspension: change(build, ['Masters', 'Profile'], ({ id, suspended }) => ({
      url: `/admin/users/${id}/suspension`,
      method: suspended ? 'post' : 'delete',
    })),
    issueResetCode: change(build, [], (id) => ({
      url: `/admin/users/${id}/reset-code`,
      method: 'post',
    })),
    retireMaster: change(build, ['Masters', 'Follows'], (id) => ({
      url: `/admin/simulated-masters/${id}`,
      method: 'delete',
    })),
  }),
});
