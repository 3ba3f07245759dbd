import { FamilySchema, type Family } from '@family-safety/contract/family';
import * as v from 'valibot';
import { api } from '../../store/api';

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
  }),
});

export const { useGetFamilyQuery } = familyApi;
