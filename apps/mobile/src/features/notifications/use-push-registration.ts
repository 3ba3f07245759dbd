import { SECOND_MS } from '@family-safety/contract/time';
import { calculateBackoffDelayMs } from '@family-safety/socket-client/backoff';
import { useEffect } from 'react';
import { usePlatformServices } from '../../platform/platform-services';
import { selectIsForeground, selectIsOffline } from '../../store/connectivity.slice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { AppDispatch } from '../../store/store';
import { registrationRequested, registrationSettled, selectRegistrationRequestCount } from './notifications.slice';
import { registerPushToken } from './notifications.thunks';

/** An attempt that is pending for this long is reported as failed. It can still succeed afterwards. */
const ATTEMPT_TIMEOUT_MS = 30 * SECOND_MS;

/** Retries until the registration succeeds, and reports a failure from the second. Returns a function that cancels it. */
function startRegistration(dispatch: AppDispatch): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isCanceled = false;

  async function runAttempt(retryCount: number): Promise<void> {
    timer = setTimeout(() => dispatch(registrationSettled('failed')), ATTEMPT_TIMEOUT_MS);
    const isRegistered = await dispatch(registerPushToken());
    clearTimeout(timer);
    if (isCanceled) return;
    if (isRegistered) {
      dispatch(registrationSettled('succeeded'));
      return;
    }
    if (retryCount > 0) dispatch(registrationSettled('failed'));
    timer = setTimeout(() => void runAttempt(retryCount + 1), calculateBackoffDelayMs(retryCount, Math.random()));
  }

  void runAttempt(0);
  return () => {
    isCanceled = true;
    clearTimeout(timer);
  };
}

/**
 * Registers the token at launch, at each return to the foreground or online, and when it changes. It does not wait for
 * the permission, so that pushes appear as soon as the user grants it in the phone's settings.
 */
export function usePushRegistration(): void {
  const { pushNotifications } = usePlatformServices();
  const dispatch = useAppDispatch();
  const canRegister = useAppSelector((state) => selectIsForeground(state) && !selectIsOffline(state));
  const requestCount = useAppSelector(selectRegistrationRequestCount);

  useEffect(
    () => pushNotifications.subscribeToTokenChanges(() => dispatch(registrationRequested())),
    [pushNotifications, dispatch],
  );

  useEffect(() => {
    if (!canRegister) return;
    return startRegistration(dispatch);
  }, [canRegister, requestCount, dispatch]);
}
