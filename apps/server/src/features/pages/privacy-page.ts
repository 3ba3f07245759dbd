import { HISTORY_RETENTION_MS } from '@family-safety/contract/locations';
import { DAY_MS } from '@family-safety/contract/time';
import Handlebars from 'handlebars';
import type { Page } from './page-layout';

const renderContent = Handlebars.compile<{ retentionDays: number; hasSetrackerGateway: boolean }>(`
<h1>Your family's privacy</h1>
<p class="introduction">You trust us with where your children are. Here is what we keep, who sees it and how to remove it.</p>

<section class="card summary">
  <h2>In short</h2>
  <ul>
    <li>In the app, only your family sees your child.</li>
    <li>No adverts, no analytics, and nothing is sold.</li>
    <li>Locations are deleted after {{retentionDays}} days.</li>
    <li>There is no listening mode, and calls are never recorded.</li>
  </ul>
</section>

<section class="card">
  <h2>What we keep</h2>
  <dl>
    <dt>Locations, alerts and the call list</dt>
    <dd>To show where your child is and tell you when something happens. Kept for {{retentionDays}} days.</dd>
    <dt>Chat, photos, health and points</dt>
    <dd>Texts, voice messages, steps, exercise and sleep. Kept until your family unbinds the watch or is deleted.</dd>
    <dt>Your child and the watch</dt>
    <dd>Name, birth date, photo, the watch's IMEI and SIM number, safe zones, contacts, alarms and quiet hours. Kept until you unbind the watch.</dd>
    <dt>Your account</dt>
    <dd>Your e-mail address, name, phone number if you add one, and your signed-in phones. Kept until you delete your account. The app never reads your own phone's location.</dd>
    <dt>A watch that isn't in a family</dt>
    <dd>Its IMEI, so that it can be bound, with no name, location or link to an earlier family. Kept only while the watch is connected, or for about an hour more after a server fault.{{#if hasSetrackerGateway}} For a removed SeTracker watch, ten digits of the IMEI and the date are kept until it has erased your contacts, for 30 days at most.{{/if}}</dd>
    <dt>Sign-in and invite attempts</dt>
    <dd>To stop anyone guessing a code. A wrong invite code is stored with its network address. Kept for about a day at most.</dd>
  </dl>
</section>

<section class="card">
  <h2>Who else handles it</h2>
  <dl>
    <dt>Whoever runs this server</dt>
    <dd>They and their hosting provider hold the data and any backups, and are able to read them.</dd>
    <dt>Expo, Apple and Google</dt>
    <dd>They deliver notifications, which can name a child, a family member or a safe zone, but never hold coordinates, an address or chat text. Apple or Google also draws the map, and so learns which area you look at.</dd>
    <dt>An e-mail provider</dt>
    <dd>It delivers sign-in codes, family notices and SOS e-mails.</dd>
    <dt>Sentry, if crash reports are switched on</dt>
    <dd>It receives technical details of a fault, your phone's model and a random account number, but no names, locations or messages.</dd>
    {{#if hasSetrackerGateway}}
      <dt>Networks, if you use a SeTracker watch</dt>
      <dd>These watches can't encrypt what they send, so the networks between the watch and this server are able to read it.</dd>
    {{/if}}
  </dl>
</section>

<section class="card">
  <h2>Your choices</h2>
  <dl>
    <dt>Get a copy</dt>
    <dd>A family admin can download everything in Settings, under Export family data.</dd>
    <dt>Correct it</dt>
    <dd>Change your profile in Settings. An admin can change a child's details.</dd>
    <dt>Delete it</dt>
    <dd>Unbind a watch, delete your family or delete your account in Settings, or <a href="/delete-account">delete your account here</a>. Access ends at once, and the data is gone from the server within a day. Backups keep it until they expire.</dd>
    <dt>Ask or complain</dt>
    <dd>Use the <a href="#contact">contact below</a>. You can also complain to your country's data protection authority.</dd>
  </dl>
</section>
`);

export function buildPrivacyPage(hasSetrackerGateway: boolean): Page {
  const retentionDays = HISTORY_RETENTION_MS / DAY_MS;
  return { title: 'Privacy', contentHtml: renderContent({ retentionDays, hasSetrackerGateway }) };
}
