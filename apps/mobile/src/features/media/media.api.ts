import type { Upload } from '@family-safety/contract/media';
import { api } from '../../store/api';

async function readMediaResponse(response: Response): Promise<unknown> {
  if (!response.ok) return response.json();
  return { contentType: response.headers.get('Content-Type'), bytes: new Uint8Array(await response.arrayBuffer()) };
}

const mediaApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** A mutation, so that the cache does not retain the file's bytes. */
    downloadMedia: build.mutation<Upload, string>({
      query: (url) => ({ url, responseHandler: readMediaResponse }),
    }),
  }),
});

export const { useDownloadMediaMutation } = mediaApi;
