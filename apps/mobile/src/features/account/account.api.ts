import { UserSchema, type User, type UserUpdate } from '@family-safety/contract/account';
import { api } from '../../store/api';
import { replaceCachedData } from '../../store/cache-writes';
import type { AppDispatch } from '../../store/store';

const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    getProfile: build.query<User, void>({
      query: () => '/v1/me',
      responseSchema: UserSchema,
      providesTags: ['Me'],
    }),
    updateProfile: build.mutation<User, UserUpdate>({
      query: (body) => ({ method: 'PATCH', url: '/v1/me', body }),
      responseSchema: UserSchema,
      onQueryStarted: cacheReturnedProfile,
    }),
  }),
});

async function cacheReturnedProfile(
  _update: UserUpdate,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: User }> },
): Promise<void> {
  // The caller of the mutation shows its error.
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  dispatch(
    replaceCachedData({ endpoint: accountApi.endpoints.getProfile, argument: undefined, tag: 'Me' }, result.data),
  );
}

export const { useGetProfileQuery, useUpdateProfileMutation } = accountApi;
