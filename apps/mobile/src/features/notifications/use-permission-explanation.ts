import { router, usePathname } from 'expo-router';
import { useEffect, useRef, useState } from 'react';
import { usePlatformServices } from '../../platform/platform-services';
import { useAppSelector } from '../../store/hooks';
import { useGetFamilyQuery } from '../family/family.api';
import { selectNotificationReadiness } from './notifications.slice';

const EXPLAINED_KEY = 'notification-permission-explained';

/**
 * While the system prompt is available, opens its explanation from Home, once per phone. Later launches start on Home,
 * whose banner offers the prompt.
 */
export function usePermissionExplanation(): void {
  const { secureStorage, errorReporter } = usePlatformServices();
  const isRequestable = useAppSelector(selectNotificationReadiness) === 'permission_requestable';
  const isHomeOpen = usePathname() === '/';
  const hasFamily = Boolean(useGetFamilyQuery().data);
  const [isExplanationDue, setIsExplanationDue] = useState(false);
  const hasExplained = useRef(false);

  useEffect(() => {
    if (!isRequestable) return;
    secureStorage.getItem(EXPLAINED_KEY).then(
      (storedValue) => setIsExplanationDue(storedValue === null),
      (error: unknown) => errorReporter.reportError(error),
    );
  }, [isRequestable, secureStorage, errorReporter]);

  useEffect(() => {
    if (!isExplanationDue || !isRequestable || !isHomeOpen || !hasFamily || hasExplained.current) return;
    hasExplained.current = true;
    secureStorage.setItem(EXPLAINED_KEY, 'true').catch((error: unknown) => errorReporter.reportError(error));
    router.push('/allow-notifications');
  }, [isExplanationDue, isRequestable, isHomeOpen, hasFamily, secureStorage, errorReporter]);
}
