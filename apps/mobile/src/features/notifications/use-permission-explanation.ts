import { router, usePathname } from 'expo-router';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../../store/hooks';
import { useGetFamilyQuery } from '../family/family.api';
import { selectNotificationReadiness } from './notifications.slice';

/** While the system prompt is available, opens its explanation from Home, once per launch. */
export function usePermissionExplanation(): void {
  const isRequestable = useAppSelector(selectNotificationReadiness) === 'permission_requestable';
  const isHomeOpen = usePathname() === '/';
  const hasFamily = Boolean(useGetFamilyQuery().data);
  const hasExplained = useRef(false);

  useEffect(() => {
    if (!isRequestable || !isHomeOpen || !hasFamily || hasExplained.current) return;
    hasExplained.current = true;
    router.push('/allow-notifications');
  }, [isRequestable, isHomeOpen, hasFamily]);
}
