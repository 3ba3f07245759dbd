import { FamilySchema, type Family, type FamilyInput, type MembershipInput } from '@family-safety/contract/family';
import * as v from 'valibot';
import { api, TAG_TYPES } from '../../store/api';
import type { AppDispatch } from '../../store/store';

/** A query with one of these tags has cached an error if it ran before the user had a family. */
const FAMILY_DATA_TAGS = TAG_TYPES.filter((tag) => tag !== 'Me' && tag !== 'Family');

const familyApi = api.injectEndpoints({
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
  }),
});

async function cacheReturnedFamily(
  _argument: unknown,
  { dispatch, queryFulfilled }: { dispatch: AppDispatch; queryFulfilled: Promise<{ data: Family }> },
): Promise<void> {
  // The caller of the mutation shows its error.
  const result = await queryFulfilled.catch(() => null);
  if (result) dispatch(familyApi.util.updateQueryData('getFamily', undefined, () => result.data));
}

export const { useGetFamilyQuery, useCreateFamilyMutation, useJoinFamilyMutation, useRenewInviteCodeMutation } =
  familyApi;
