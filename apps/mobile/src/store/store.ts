import {
  combineSlices,
  configureStore,
  type EnhancedStore,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { callSlice } from '../features/calls/call.slice';
import { outboxSlice } from '../features/chat/outbox.slice';
import { invitationSlice } from '../features/family/invitation.slice';
import { notificationsSlice } from '../features/notifications/notifications.slice';
import type { PlatformServices } from '../platform/platform-services';
import { api } from './api';
import { connectivitySlice } from './connectivity.slice';
import { createOfflineCacheMiddleware } from './offline-cache.listeners';
import { offlineCacheSlice } from './offline-cache.slice';
import { sessionSlice } from './session.slice';

const rootReducer = combineSlices(
  api,
  sessionSlice,
  connectivitySlice,
  offlineCacheSlice,
  callSlice,
  outboxSlice,
  notificationsSlice,
  invitationSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, PlatformServices, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<Result, RootState, PlatformServices, UnknownAction>;
export type AppStore = { dispatch: AppDispatch } & EnhancedStore<RootState>;

export function createStore(services: PlatformServices): AppStore {
  return configureStore({
    reducer: rootReducer,
    // The development-only checks walk the whole cache at every action, and uploads pass bytes as a mutation argument.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        serializableCheck: false,
        immutableCheck: false,
      })
        .prepend(createOfflineCacheMiddleware(services))
        .concat(api.middleware),
    // The default waits for an animation frame, and Android draws none while the app is in the background.
    enhancers: (getDefaultEnhancers) => getDefaultEnhancers({ autoBatch: { type: 'tick' } }),
  });
}
