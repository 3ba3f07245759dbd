import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface Invitation {
  serverUrl: string;
  /** Absent from a link that names only a server. */
  inviteCode?: string;
}

/** The newest invitation link, from its opening until the user has a family. The user confirms each part of it. */
const initialState: { invitation: Invitation | null } = { invitation: null };

export const invitationSlice = createSlice({
  name: 'invitation',
  initialState,
  reducers: {
    invitationOpened: (_state, { payload }: PayloadAction<Invitation>) => ({ invitation: payload }),
    invitationClosed: () => initialState,
  },
  selectors: {
    selectInvitationServerUrl: ({ invitation }) => invitation?.serverUrl,
    /** A code is never offered to a server that did not issue it. */
    selectInviteCode: ({ invitation }, serverUrl: string | null) =>
      invitation?.serverUrl === serverUrl ? invitation.inviteCode : undefined,
  },
});

export const { invitationOpened, invitationClosed } = invitationSlice.actions;
export const { selectInvitationServerUrl, selectInviteCode } = invitationSlice.selectors;
