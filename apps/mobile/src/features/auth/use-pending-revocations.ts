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
import { sendRevocation } from './send-revocation';

export const REVOCATION_RETRY_INTERVAL_MS = 15 * SECOND_MS;

function revokeSession(revocation: PendingRevocation): AppThunk<Promise<void>> {
  return async (dispatch, _getState, services) => {
    if (await sendRevocation(services, revocation)) dispatch(revocationConfirmed(revocation));
  };
}

/** Stops the pushes without the server. iOS needs no network for it; Android does, so a network change repeats it. */
function usePushUnregistration(isSignOutPending: boolean): void {
  const { pushNotifications } = usePlatformServices();
  const hasNetwork = useAppSelector(selectHasNetwork);

  useEffect(() => {
    if (!isSignOutPending) return;
    function unregisterPush(): void {
      pushNotifications.unregister().then(
        () => clearInterval(timer),
        () => undefined,
      );
    }
    const timer = setInterval(unregisterPush, REVOCATION_RETRY_INTERVAL_MS);
    unregisterPush();
    return () => clearInterval(timer);
  }, [isSignOutPending, hasNetwork, pushNotifications]);
}

function useRevocationTask(hasRevocations: boolean): void {
  const { revocationTask, errorReporter } = usePlatformServices();
  useEffect(() => {
    const update = hasRevocations ? revocationTask.schedule() : revocationTask.cancel();
    update.catch((error: unknown) => errorReporter.reportError(error));
  }, [hasRevocations, revocationTask, errorReporter]);
}

/** Retries each sign-out until its server confirms it. Until then, the server keeps sending pushes to the session's token. */
export function usePendingRevocations(): void {
  const dispatch = useAppDispatch();
  const revocations = useAppSelector(selectPendingRevocations);
  const hasNetwork = useAppSelector(selectHasNetwork);
  const isSignedOut = useAppSelector(selectToken) === null;
  usePushUnregistration(isSignedOut && revocations.length > 0);
  useRevocationTask(revocations.length > 0);

  useEffect(() => {
    if (!hasNetwork || revocations.length === 0) return;
    function sendRevocations(): void {
      for (const revocation of revocations) void dispatch(revokeSession(revocation));
    }
    sendRevocations();
    const timer = setInterval(sendRevocations, REVOCATION_RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hasNetwork, revocations, dispatch]);
}
