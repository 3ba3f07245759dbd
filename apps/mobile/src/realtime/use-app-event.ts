import type { AppEvent, AppEventOfType } from '@family-safety/contract/app-socket';
import { useEffect, useEffectEvent } from 'react';
import { useAppSocket } from './app-socket-context';

/** Calls `onEvent` for each socket event of `type`. It is for transient effects; data belongs in the cache. */
export function useAppEvent<Type extends AppEvent['type']>(
  type: Type,
  onEvent: (event: AppEventOfType<Type>) => void,
): void {
  const appSocket = useAppSocket();
  const handleEvent = useEffectEvent((event: AppEvent) => {
    if (event.type === type) onEvent(event as AppEventOfType<Type>);
  });
  useEffect(() => appSocket.subscribe((event) => handleEvent(event)), [appSocket]);
}
