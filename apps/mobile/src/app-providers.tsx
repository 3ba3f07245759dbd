import { useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { Provider as StoreProvider } from 'react-redux';
import { PlatformServicesContext, type PlatformServices } from './platform/platform-services';
import { AppSocketProvider } from './realtime/app-socket-provider';
import { createStore } from './store/store';

/** Everything that the routes need around them. */
export function AppProviders({ services, children }: { services: PlatformServices; children: ReactNode }): ReactNode {
  const [store] = useState(() => createStore(services));
  return (
    <PlatformServicesContext value={services}>
      <StoreProvider store={store}>
        <AppSocketProvider>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </AppSocketProvider>
      </StoreProvider>
    </PlatformServicesContext>
  );
}
