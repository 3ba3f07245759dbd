import type { Call, CallKind } from '@family-safety/contract/calls';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../../store/session.slice';
import type { CallOutcome } from './call-outcome';

export interface CallRequest {
  deviceId: string;
  kind: CallKind;
  /** Set for a call from the watch. */
  incomingCall?: Call;
}

export interface CallScreenState {
  /** Whether the user has pressed Answer. */
  isAnswered: boolean;
  isMinimized: boolean;
  isSpeakerOn: boolean;
  cameraProblem: 'refused' | 'unavailable' | null;
  /** Set once the call has ended, while its screen is still open. */
  outcome: CallOutcome | null;
}

interface CallSliceState {
  /** The call whose screen is open. `key` differs for every call, also before the server has assigned an id. */
  request: (CallRequest & { key: string }) | null;
  screen: CallScreenState;
  /** The incoming calls that have been shown, and so do not ring again. */
  shownCallIds: string[];
}

const initialState: CallSliceState = {
  request: null,
  screen: { isAnswered: false, isMinimized: false, isSpeakerOn: false, cameraProblem: null, outcome: null },
  shownCallIds: [],
};

function isInProgress({ request, screen }: CallSliceState): boolean {
  return request !== null && screen.outcome === null;
}

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callOpened: {
      prepare: (request: CallRequest) => ({ payload: { ...request, key: nanoid() } }),
      reducer(state, { payload: request }: PayloadAction<CallRequest & { key: string }>) {
        if (isInProgress(state)) {
          state.screen.isMinimized = false;
          return;
        }
        state.request = request;
        state.screen = { ...initialState.screen, isSpeakerOn: request.kind === 'video' };
        if (request.incomingCall) state.shownCallIds.push(request.incomingCall.id);
      },
    },
    callScreenChanged(state, { payload }: PayloadAction<Partial<CallScreenState>>) {
      Object.assign(state.screen, payload);
    },
    /** Uncovers the app: a call in progress is minimized, and the screen of an ended call is closed. */
    callScreenHidden(state) {
      if (isInProgress(state)) state.screen.isMinimized = true;
      else state.request = null;
    },
    callClosed: (state) => ({ ...state, request: null }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectCallRequest: (state) => state.request,
    selectCallScreen: (state) => state.screen,
    selectIsCallInProgress: isInProgress,
    /** Undefined unless a call is in progress. */
    selectCallDeviceId: (state) => (isInProgress(state) ? state.request?.deviceId : undefined),
    /** Whether an incoming call is ringing on this phone. */
    selectIsAwaitingAnswer: ({ request, screen }) => request?.incomingCall !== undefined && !screen.isAnswered,
    /** Whether the call covers the app. A minimized call does not. */
    selectIsCallScreenOpen: ({ request, screen }) => request !== null && !screen.isMinimized,
    selectShownCallIds: (state) => state.shownCallIds,
  },
});

export const { callOpened, callScreenChanged, callScreenHidden, callClosed } = callSlice.actions;
export const {
  selectCallDeviceId,
  selectCallRequest,
  selectCallScreen,
  selectIsAwaitingAnswer,
  selectIsCallInProgress,
  selectIsCallScreenOpen,
  selectShownCallIds,
} = callSlice.selectors;

export function openIncomingCall(incomingCall: Call): ReturnType<typeof callOpened> {
  return callOpened({ deviceId: incomingCall.deviceId, kind: incomingCall.kind, incomingCall });
}
