import { EXPORT_FILE_NAME, EXPORT_PATH } from '@family-safety/contract/export';
import { useEffect, useRef, useState } from 'react';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppSelector } from '../../store/hooks';
import { selectServerUrl, selectToken } from '../../store/session.slice';
import { describeDownloadError } from './describe-download-error';

type ExportState =
  { phase: 'idle' | 'downloading'; errorMessage?: string } | { phase: 'ready'; uri: string; errorMessage?: string };

export type ExportPhase = ExportState['phase'];

interface FamilyExport {
  state: ExportState;
  receivedByteCount: number;
  /** Downloads the archive, then opens the share sheet. */
  startExport: () => Promise<void>;
  shareArchive: (uri: string) => Promise<void>;
}

/** Unmounting cancels the download and deletes the archive from the phone. */
export function useFamilyExport(): FamilyExport {
  const { archiveSharing } = usePlatformServices();
  const serverUrl = useAppSelector(selectServerUrl);
  const token = useAppSelector(selectToken);
  const [state, setState] = useState<ExportState>({ phase: 'idle' });
  const [receivedByteCount, setReceivedByteCount] = useState(0);
  const abortControllerRef = useRef<AbortController>(null);

  useEffect(
    () => () => {
      abortControllerRef.current?.abort();
      archiveSharing.deleteArchives();
    },
    [archiveSharing],
  );

  async function shareArchive(uri: string): Promise<void> {
    setState({ phase: 'ready', uri });
    try {
      await archiveSharing.shareArchive(uri);
    } catch {
      setState({ phase: 'ready', uri, errorMessage: "We couldn't open the sharing options. Please try again." });
    }
  }

  async function startExport(): Promise<void> {
    if (serverUrl === null || token === null) return;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setState({ phase: 'downloading' });
    setReceivedByteCount(0);
    try {
      const uri = await archiveSharing.downloadArchive({
        url: serverUrl + EXPORT_PATH,
        headers: { Authorization: `Bearer ${token}` },
        fileName: EXPORT_FILE_NAME,
        signal,
        onProgress: setReceivedByteCount,
      });
      if (!signal.aborted) await shareArchive(uri);
    } catch (error) {
      setState({ phase: 'idle', errorMessage: describeDownloadError(error) });
    }
  }

  return { state, receivedByteCount, startExport, shareArchive };
}
