import { UserSchema, type User, type UserUpdate } from '@family-safety/contract/account';
import { api } from '../../store/api';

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
      async onQueryStarted(_update, { dispatch, queryFulfilled }) {
        // The caller of the mutation shows its error.
        const result = await queryFulfilled.catch(() => null);
        if (result) dispatch(accountApi.util.updateQueryData('getProfile', undefined, () => result.data));
      },
    }),
  }),
});

export const { useGetProfileQuery, useUpdateProfileMutation } = accountApi;
