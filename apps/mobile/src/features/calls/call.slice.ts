import type { CallKind } from '@family-safety/contract/calls';
import { createSlice, nanoid, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from '../../store/session.slice';

export interface CallRequest {
  deviceId: string;
  kind: CallKind;
  /** Set for a call from the watch. */
  incomingCallId?: string;
}

interface CallSliceState {
  /** The call whose screen is open. `key` differs for every call, also before the server has assigned an id. */
  request: (CallRequest & { key: string }) | null;
  /** False once the call has ended, while its screen still shows the outcome. */
  isInProgress: boolean;
}

const initialState: CallSliceState = { request: null, isInProgress: false };

export const callSlice = createSlice({
  name: 'call',
  initialState,
  reducers: {
    callOpened: {
      prepare: (request: CallRequest) => ({ payload: { ...request, key: nanoid() } }),
      reducer: (state, { payload }: PayloadAction<CallRequest & { key: string }>) =>
        state.isInProgress ? state : { request: payload, isInProgress: true },
    },
    callEnded: (state) => ({ ...state, isInProgress: false }),
    callClosed: () => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectCallRequest: (state) => state.request,
    selectIsCallInProgress: (state) => state.isInProgress,
  },
});

export const { callOpened, callEnded, callClosed } = callSlice.actions;
export const { selectCallRequest, selectIsCallInProgress } = callSlice.selectors;
