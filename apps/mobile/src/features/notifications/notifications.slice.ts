import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PhoneNotificationStatus } from '../../platform/push-notifications';
import { signedIn } from '../../store/session.slice';

export type NotificationProblem =
  'permission_requestable' | 'permission_blocked' | 'sound_disabled' | 'sos_channel_silenced' | 'registration_failed';

/** Whether an SOS would sound on this phone. */
export type NotificationReadiness = NotificationProblem | 'checking' | 'ready';

interface NotificationsState {
  /** Null until it has been read. */
  phoneStatus: PhoneNotificationStatus | null;
  registration: 'pending' | 'succeeded' | 'failed';
  /** Each increment restarts the registration of the push token. */
  registrationRequestCount: number;
}

const initialState: NotificationsState = { phoneStatus: null, registration: 'pending', registrationRequestCount: 0 };

function getReadiness({ phoneStatus, registration }: NotificationsState): NotificationReadiness {
  if (!phoneStatus) return 'checking';
  if (phoneStatus.permission === 'requestable') return 'permission_requestable';
  if (phoneStatus.permission === 'blocked') return 'permission_blocked';
  if (registration === 'failed') return 'registration_failed';
  if (phoneStatus.isSoundDisabled) return 'sound_disabled';
  if (phoneStatus.isSosChannelSilenced) return 'sos_channel_silenced';
  return registration === 'pending' ? 'checking' : 'ready';
}

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    phoneStatusRead: (state, { payload }: PayloadAction<PhoneNotificationStatus>) => ({
      ...state,
      phoneStatus: payload,
    }),
    registrationRequested(state) {
      state.registration = 'pending';
      state.registrationRequestCount += 1;
    },
    registrationSettled(state, { payload }: PayloadAction<'succeeded' | 'failed'>) {
      state.registration = payload;
    },
  },
  // A push token belongs to one session.
  extraReducers: (builder) => void builder.addCase(signedIn, () => initialState),
  selectors: {
    selectNotificationReadiness: getReadiness,
    selectIsMutedBySilentMode: (state) => state.phoneStatus?.isMutedBySilentMode ?? false,
    selectRegistrationRequestCount: (state) => state.registrationRequestCount,
  },
});

export const { phoneStatusRead, registrationRequested, registrationSettled } = notificationsSlice.actions;
export const { selectNotificationReadiness, selectIsMutedBySilentMode, selectRegistrationRequestCount } =
  notificationsSlice.selectors;
