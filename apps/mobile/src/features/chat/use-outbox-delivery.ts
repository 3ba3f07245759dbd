import { SECOND_MS } from '@family-safety/contract/time';
import { useEffect, useState } from 'react';
import { useAppSocket } from '../../realtime/app-socket-context';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useListDevicesQuery } from '../devices/devices.api';
import { restoreOutbox } from './outbox';
import { selectNextClip, selectNextText } from './outbox.slice';
import { useEntryDelivery, type Attempt } from './use-entry-delivery';

const SLOW_UPLOAD_THRESHOLD_MS = 10 * SECOND_MS;

function useOutboxRestore(): void {
  const dispatch = useAppDispatch();
  // A string compares by value, so a location update does not repeat the effect.
  const { joinedDeviceIds } = useListDevicesQuery(undefined, {
    selectFromResult: ({ data }) => ({ joinedDeviceIds: data?.map(({ id }) => id).join() }),
  });
  useEffect(() => {
    if (joinedDeviceIds !== undefined) dispatch(restoreOutbox(joinedDeviceIds.split(',')));
  }, [joinedDeviceIds, dispatch]);
}

/** Whether the server has been reachable for `SLOW_UPLOAD_THRESHOLD_MS` at some time during `attempt`. */
function useIsUploadSlow(attempt: Attempt | null): boolean {
  const appSocket = useAppSocket();
  const [slowAttempt, setSlowAttempt] = useState<Attempt | null>(null);

  useEffect(() => {
    if (!attempt) return;
    async function checkAttempt(): Promise<void> {
      if (await appSocket.probeReachability(Date.now() - SLOW_UPLOAD_THRESHOLD_MS)) setSlowAttempt(attempt);
    }
    const timer = setInterval(() => void checkAttempt(), SLOW_UPLOAD_THRESHOLD_MS);
    return () => clearInterval(timer);
  }, [attempt, appSocket]);

  return attempt !== null && attempt === slowAttempt;
}

/** Sends the outbox's entries oldest first. Texts pass a clip only if it is slow or fails while the server is reachable. */
export function useOutboxDelivery(): void {
  useOutboxRestore();

  const nextClip = useAppSelector(selectNextClip);
  const clipAttempt = useEntryDelivery(nextClip);
  const isUploadSlow = useIsUploadSlow(clipAttempt);
  const hasUploadFailed = nextClip !== undefined && nextClip.failedAttemptCount > 0;

  const nextText = useAppSelector((state) => selectNextText(state, isUploadSlow || hasUploadFailed));
  useEntryDelivery(nextText);
}
