import { useEffect } from 'react';
import { usePlatformServices } from '../platform/platform-services';
import { useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/session.slice';

/** Keeps the error reporter's user id equal to the session's. */
export function useErrorReporterUser(): void {
  const { errorReporter } = usePlatformServices();
  const userId = useAppSelector(selectUserId);
  useEffect(() => errorReporter.setUserId(userId), [errorReporter, userId]);
}
