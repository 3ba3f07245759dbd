import { SECOND_MS } from '@family-safety/contract/time';
import { useEffect } from 'react';
import { useIsPastDeadline } from '../../formatting/use-is-past-deadline';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { useListDevicesQuery } from '../devices/devices.api';
import { restoreOutbox } from './outbox';
import { selectNextClip, selectNextText } from './outbox.slice';
import { useEntryDelivery } from './use-entry-delivery';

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

/** Sends the outbox's entries oldest first, except that a clip whose upload is slow or being retried blocks no text. */
export function useOutboxDelivery(): void {
  useOutboxRestore();

  const nextClip = useAppSelector(selectNextClip);
  const { attemptStartedAtMs, isRetrying } = useEntryDelivery(nextClip);
  const isUploadSlow = useIsPastDeadline(
    attemptStartedAtMs === null ? null : attemptStartedAtMs + SLOW_UPLOAD_THRESHOLD_MS,
  );

  const nextText = useAppSelector((state) => selectNextText(state, isUploadSlow || isRetrying));
  useEntryDelivery(nextText);
}
