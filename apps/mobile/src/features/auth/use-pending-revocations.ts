import { ERROR_STATUSES } from '@family-safety/contract/errors';
import { SECOND_MS } from '@family-safety/contract/time';
import { useEffect } from 'react';
import { usePlatformServices } from '../../platform/platform-services';
import { selectHasNetwork } from '../../store/connectivity.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  revocationConfirmed,
  selectPendingRevocations,
  selectToken,
  type PendingRevocation,
} from '../../store/session.slice';
import type { AppThunk } from '../../store/store';

export const REVOCATION_RETRY_INTERVAL_MS = 15 * SECOND_MS;

/** It bypasses `sendApiRequest`, which would send the current session's token to the current server. */
function sendRevocation(revocation: PendingRevocation): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    const headers = { Authorization: `Bearer ${revocation.token}` };
    const response = await services
      .fetch(`${revocation.serverUrl}/v1/auth/sessions/current`, { method: 'DELETE', headers })
      .catch(() => null);
    if (response?.ok || response?.status === ERROR_STATUSES.unauthenticated) dispatch(revocationConfirmed(revocation));
  };
}

/** Retries each sign-out until its server confirms it. Until then, the server keeps sending pushes to the session's token. */
export function usePendingRevocations(): void {
  const { pushNotifications } = usePlatformServices();
  const dispatch = useAppDispatch();
  const revocations = useAppSelector(selectPendingRevocations);
  const hasNetwork = useAppSelector(selectHasNetwork);
  const isSignOutPending = useAppSelector(selectToken) === null && revocations.length > 0;

  // This stops the pushes without the server. It also runs at a launch, at which expo-notifications registers again.
  useEffect(() => {
    // After a failure, the pushes stop with the revocation.
    if (isSignOutPending) pushNotifications.unregister().catch(() => undefined);
  }, [isSignOutPending, pushNotifications]);

  useEffect(() => {
    if (!hasNetwork || revocations.length === 0) return;
    function sendRevocations(): void {
      for (const revocation of revocations) void dispatch(sendRevocation(revocation));
    }
    sendRevocations();
    const timer = setInterval(sendRevocations, REVOCATION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasNetwork, revocations, dispatch]);
}
