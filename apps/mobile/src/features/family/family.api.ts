import {
  FamilySchema,
  MemberDetailsSchema,
  type Family,
  type FamilyInput,
  type MemberDetails,
  type MembershipInput,
  type Succession,
} from '@family-safety/contract/family';
import type { Role } from '@family-safety/contract/permissions';
import { createListSchema, type List } from '@family-safety/contract/primitives';
import * as v from 'valibot';
import { api, TAG_TYPES } from '../../store/api';
import { replaceCachedData } from '../../store/cache-writes';
import type { AppDispatch } from '../../store/store';

/** A query with one of these tags has cached an error if it ran before the user had a family. */
const FAMILY_DATA_TAGS = TAG_TYPES.filter((tag) => tag !== 'Me' && tag !== 'Family');

export const familyApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Null for a user who has not created or joined a family. */
    getFamily: build.query<Family | null, void>({
      async queryFn(_argument, _api, _extraOptions, sendRequest) {
        const { data, error } = await sendRequest('/v1/family');
        if (error?.code === 'not_found') return { data: null };
        return error ? { error } : { data: data as Family };
      },
      responseSchema: v.nullable(FamilySchema),
      providesTags: ['Family'],
    }),
    createFamily: build.mutation<Family, FamilyInput>({
      query: (body) => ({ method: 'POST', url: '/v1/family', body }),
      responseSchema: FamilySchema,
      invalidatesTags: FAMILY_DATA_TAGS,
      onQueryStarted: cacheReturnedFamily,
    }),
    joinFamily: build.mutation<Family, MembershipInput>({
      query: (body) => ({ method: 'POST', url: '/v1/family/members', body }),
      responseSchema: FamilySchema,
      invalidatesTags: FAMILY_DATA_TAGS,
      onQueryStarted: cacheReturnedFamily,
    }),
    renewInviteCode: build.mutation<Family, void>({
      query: () => ({ method: 'POST', url: '/v1/family/invite-code' }),
      responseSchema: FamilySchema,
      onQueryStarted: cacheReturnedFamily,
    }),
    renameFamily: build.mutation<Family, FamilyInput>({
      query: (body) => ({ method: 'PATCH', url: '/v1/family', body }),
      responseSchema: FamilySchema,
      onQueryStarted: cacheReturnedFamily,
    }),
    deleteFamily: build.mutation<null, void>({
      query: () => ({ method: 'DELETE', url: '/v1/family' }),
      onQueryStarted: cacheReturnedFamily,
    }),
    leaveFamily: build.mutation<null, { userId: string; succession: Succession }>({
      query: ({ userId, succession }) => ({ method: 'DELETE', url: `/v1/family/members/${userId}`, body: succession }),
      onQueryStarted: cacheReturnedFamily,
    }),
    listMembers: build.query<MemberDetails[], void>({
      query: () => '/v1/family/members',
      rawResponseSchema: createListSchema(MemberDetailsSchema),
      transformResponse: ({ items }: List<MemberDetails>) => items,
      providesTags: ['Family'],
    }),
    changeMemberRole: build.mutation<Family, { userId: string; role: Role }>({
      query: ({ userId, role }) => ({ method: 'PATCH', url: `/v1/family/members/${userId}`, body: { role } }),
      responseSchema: FamilySchema,
      onQueryStarted: cacheReturnedFamily,
    }),
    removeMember: build.mutation<null, string>({
      query: (userId) => ({ method: 'DELETE', url: `/v1/family/members/${userId}` }),
      invalidatesTags: ['Family'],
    }),
  }),
});

/** The data of a 204 response is null, which is also what `getFamily` returns for a user without a family. */
async function cacheReturnedFamily(
  _argument: unknown,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: Family | null }> },
): Promise<void> {
  // The caller of the mutation shows its error.
  const result = await queryFulfilled.catch(() => null);
  if (!result) return;
  dispatch(
    replaceCachedData({ endpoint: familyApi.endpoints.getFamily, argument: undefined, tag: 'Family' }, result.data),
  );
}

export const {
  useGetFamilyQuery,
  useCreateFamilyMutation,
  useJoinFamilyMutation,
  useRenewInviteCodeMutation,
  useRenameFamilyMutation,
  useDeleteFamilyMutation,
  useLeaveFamilyMutation,
  useListMembersQuery,
  useChangeMemberRoleMutation,
  useRemoveMemberMutation,
} = familyApi;
