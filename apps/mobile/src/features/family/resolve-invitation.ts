import { InviteCodeSchema, type Family } from '@family-safety/contract/family';
import * as v from 'valibot';
import { createServerUrlSchema } from '../auth/server-address';
import type { Invitation } from './invitation.slice';

/** Expo's `URL` has no Punycode, so a host with look-alike letters of another script would read as a familiar one. */
const PRINTABLE_ASCII_PATTERN = /^[!-~]+$/;

interface AccountState {
  serverUrl: string | null;
  isSignedIn: boolean;
  /** Null without a family, and undefined if that is unknown. */
  family: Family | null | undefined;
}

interface InvitationOutcome {
  path: '/' | '/family-setup' | '/sign-in' | '/sign-in/confirm-server';
  /** Present if the user can accept the invitation. */
  invitation?: Invitation;
  /** Present if the user cannot. */
  refusal?: { title: string; message: string };
}

/** Returns null unless `linkParams` has a valid `server` and, if present, a valid `code`. */
export function parseInvitation(linkParams: unknown, isCleartextAllowed: boolean): Invitation | null {
  const schema = v.object({
    server: v.pipe(createServerUrlSchema(isCleartextAllowed), v.regex(PRINTABLE_ASCII_PATTERN)),
    code: v.optional(InviteCodeSchema),
  });
  const { success, output } = v.safeParse(schema, linkParams);
  return success ? { serverUrl: output.server, inviteCode: output.code } : null;
}

function getStartPath({ isSignedIn, family }: AccountState): InvitationOutcome['path'] {
  if (!isSignedIn) return '/sign-in';
  return family === null ? '/family-setup' : '/';
}

/** Any app or web page can open a link, so no outcome changes the server or the family without a confirmation. */
export function resolveInvitation(invitation: Invitation | null, account: AccountState): InvitationOutcome {
  const path = getStartPath(account);
  if (!invitation)
    return { path, refusal: { title: "That link doesn't work", message: 'Ask your family for a new one.' } };

  const isCurrentServer = invitation.serverUrl === account.serverUrl;
  if (!account.isSignedIn) return { path: isCurrentServer ? path : '/sign-in/confirm-server', invitation };
  if (!isCurrentServer)
    return { path, refusal: { title: 'That link is for another server', message: 'To use it, sign out first.' } };
  if (invitation.inviteCode === undefined) return { path };
  if (!account.family) return { path, invitation };
  return {
    path,
    refusal: { title: `You're already in ${account.family.name}`, message: 'To join another family, leave it first.' },
  };
}
