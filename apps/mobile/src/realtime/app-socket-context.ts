import { createContext, use } from 'react';
import type { AppSocket } from './app-socket';

export const AppSocketContext = createContext<AppSocket | null>(null);

export function useAppSocket(): AppSocket {
  const appSocket = use(AppSocketContext);
  if (!appSocket) throw new Error('useAppSocket requires an AppSocketProvider ancestor');
  return appSocket;
}
