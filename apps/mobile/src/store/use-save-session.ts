import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, useRef } from 'react';
import { useShowToast } from '../design/toast';
import { usePlatformServices } from '../platform/platform-services';
import { selectIsForeground } from './connectivity.slice';
import { useAppSelector } from './hooks';
import { writeStoredSession } from './session-storage';
import type { SessionState } from './session.slice';

/** Stores each change to the restored session. A failed write is shown, and repeated at each foreground change. */
export function useSaveSession(): void {
  const { secureStorage } = usePlatformServices();
  const showToast = useShowToast();
  const session = useAppSelector((state) => state.session);
  const isForeground = useAppSelector(selectIsForeground);
  const savedSessionRef = useRef<SessionState | null>(session);

  useEffect(() => {
    if (savedSessionRef.current === session) return;
    savedSessionRef.current = session;
    writeStoredSession(secureStorage, session).catch(() => {
      savedSessionRef.current = null;
      showToast({
        icon: CircleAlert,
        tone: 'danger',
        title: "We couldn't save that on this phone",
        message: session.credentials
          ? 'You may need to sign in again next time.'
          : 'Check that you are signed out next time you open the app.',
      });
    });
  }, [secureStorage, session, isForeground, showToast]);
}
