/** The URL scheme of the phone app. It has to equal `scheme` in the app's app.config.ts. */
export const APP_URL_SCHEME = 'familysafety';

/** The path of the server's invitation page, and of the app's route that this page opens. */
export const INVITATION_PATH = '/join';

/** The link that an admin shares. It is a web address, because messaging apps do not link `APP_URL_SCHEME`. */
export function buildInvitationUrl(serverUrl: string, inviteCode: string): string {
  return `${serverUrl}${INVITATION_PATH}?code=${inviteCode}`;
}

export function buildAppLink(serverUrl: string, inviteCode: string | undefined): string {
  const codeParameter = inviteCode === undefined ? '' : `&code=${inviteCode}`;
  return `${APP_URL_SCHEME}://${INVITATION_PATH}?server=${encodeURIComponent(serverUrl)}${codeParameter}`;
}
