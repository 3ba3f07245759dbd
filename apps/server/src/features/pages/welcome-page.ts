import { INVITE_CODE_LIFETIME_MS } from '@family-safety/contract/family';
import { buildAppLink } from '@family-safety/contract/invitation-link';
import { HOUR_MS } from '@family-safety/contract/time';
import Handlebars from 'handlebars';
import type { ServerConfig } from '../../config';
import type { Page } from './page-layout';

const renderContent = Handlebars.compile<{
  title: string;
  appLink: string;
  downloadUrl?: string;
  serverAddress: string;
  inviteCode?: string;
}>(`
<h1>{{title}}</h1>
<p class="introduction">See where the children are, chat with them and call their watches, in the Family Safety Tracker app.</p>

<section class="card">
  <ol>
    {{#if downloadUrl}}
    <li><a href="{{downloadUrl}}" rel="noreferrer">Install Family Safety Tracker</a> on your phone.</li>
    {{else}}
    <li>Install Family Safety Tracker on your phone. Ask your family where to get it.</li>
    {{/if}}
    <li>Come back here and tap the button.</li>
    <li>Sign in with your e-mail address.</li>
  </ol>
  <a class="button" href="{{appLink}}">Open the app</a>
</section>

<section class="card">
  <h2>Or type it in the app</h2>
  <dl>
    <dt>Server address</dt>
    <dd class="value">{{serverAddress}}</dd>
    {{#if inviteCode}}
    <dt>Invite code</dt>
    <dd class="value">{{inviteCode}}</dd>
    <dd><small>A code works for ${INVITE_CODE_LIFETIME_MS / HOUR_MS}&nbsp;hours. After that, ask your family for a new one.</small></dd>
    {{/if}}
  </dl>
</section>
`);

/** `inviteCode` is not looked up: the page is public, and would let anyone test codes without the limits of joining. */
export function buildWelcomePage(
  { PUBLIC_URL: publicUrl, APP_DOWNLOAD_URL: downloadUrl }: ServerConfig,
  inviteCode?: string,
): Page {
  const title =
    inviteCode === undefined ? 'Close to your child, wherever they are' : "You're invited to join your family";
  const appLink = buildAppLink(publicUrl, inviteCode);
  const serverAddress = publicUrl.replace(/^https:\/\//, '');
  return { title, contentHtml: renderContent({ title, appLink, downloadUrl, serverAddress, inviteCode }) };
}
