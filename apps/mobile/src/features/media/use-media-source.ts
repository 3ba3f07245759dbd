import { useMemo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectServerUrl, selectToken } from '../../store/session.slice';

export interface MediaSource {
  uri: string;
  headers: Record<string, string>;
}

/** Resolves a media path from the API, such as a `photoUrl`, to its address and the header that authorizes it. */
export function useMediaSource(mediaPath: string | null): MediaSource | null {
  const serverUrl = useAppSelector(selectServerUrl);
  const token = useAppSelector(selectToken);
  return useMemo(() => {
    if (mediaPath === null || serverUrl === null || token === null) return null;
    return { uri: serverUrl + mediaPath, headers: { Authorization: `Bearer ${token}` } };
  }, [mediaPath, serverUrl, token]);
}
