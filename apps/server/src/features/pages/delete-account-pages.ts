import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@family-safety/contract/auth';
import { MINUTE_MS } from '@family-safety/contract/time';
import Handlebars from 'handlebars';
import type { DeletionPreview } from './deletion-confirmation.service';
import type { Page } from './page-layout';

/** The value of the `succession` field that deletes the family. Every other value is a successor's id. */
export const DELETE_FAMILY_CHOICE = 'delete_family';

const ERROR_TEMPLATE = '{{#if errorMessage}}<p class="error" role="alert">{{errorMessage}}</p>{{/if}}';

function compilePage<Values>(title: string, template: string): (values: Values & { errorMessage?: string }) => Page {
  const renderContent = Handlebars.compile<Values>(template);
  return (values) => ({ title, contentHtml: renderContent(values) });
}

export const buildIdentifierPage = compilePage<{ identifier?: string }>(
  'Delete your account',
  `
<h1>Delete your account</h1>
<p class="introduction">You don't need the app for this. We'll e-mail you a code to check that it's you, and nothing is deleted until you confirm.</p>
<form class="card" method="post" action="/delete-account/code">
  <label for="identifier">E-mail or phone number</label>
  <input type="text" id="identifier" name="identifier" value="{{identifier}}" inputmode="email" autocomplete="username" autocapitalize="none" spellcheck="false" required>
  ${ERROR_TEMPLATE}
  <button>Send code</button>
</form>
<section class="card">
  <dl>
    <dt>What is deleted</dt>
    <dd>Your profile, your signed-in phones and the messages you sent. If you're the only member, your family and all its watch records go too.</dd>
    <dt>What stays</dt>
    <dd>If your family carries on without you, it keeps the children's records. If your number is a contact on a watch, an admin can remove it.</dd>
  </dl>
</section>`,
);

export const buildCodePage = compilePage<{ identifier: string; challengeId: string; isEmailAddress: boolean }>(
  'Enter your code',
  `
<h1>Check your inbox</h1>
<p class="introduction">
  {{#if isEmailAddress}}We sent a sign-in code to <strong>{{identifier}}</strong>.
  {{else}}If <strong>{{identifier}}</strong> belongs to an account, we sent a sign-in code to its e-mail address.{{/if}}
  It works for ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS}&nbsp;minutes.
</p>
<form class="card" method="post" action="/delete-account/confirmation">
  <input type="hidden" name="identifier" value="{{identifier}}">
  <input type="hidden" name="challengeId" value="{{challengeId}}">
  <label for="code">${SIGN_IN_CODE_LENGTH}-digit code</label>
  <input type="text" id="code" name="code" inputmode="numeric" autocomplete="one-time-code" required autofocus>
  ${ERROR_TEMPLATE}
  <button>Continue</button>
</form>
<nav><a href="/delete-account">Ask for a new code</a></nav>`,
);

export const buildConfirmationPage = compilePage<DeletionPreview & { token: string }>(
  'Confirm deletion',
  `
<h1>Delete this account?</h1>
<p class="introduction">This deletes <strong>{{emailAddress}}</strong> and the messages you sent, and signs you out everywhere. It can't be undone.</p>
<form class="card" method="post" action="/delete-account">
  <input type="hidden" name="token" value="{{token}}">
  {{#if successors}}
    <fieldset>
      <legend>You own {{familyName}}. What should happen to it?</legend>
      {{#each successors}}
        <label class="choice">
          <input type="radio" name="succession" value="{{userId}}" required>
          <span>Hand it to {{displayName}} <small>The watches keep working.</small></span>
        </label>
      {{/each}}
      <label class="choice">
        <input type="radio" name="succession" value="${DELETE_FAMILY_CHOICE}" required>
        <span>Delete the family too <small>Every watch is unbound and its records are erased. Nobody will get its SOS alerts.</small></span>
      </label>
    </fieldset>
  {{else if isOwner}}
    <p>You're the only member of <strong>{{familyName}}</strong>, so it is deleted too. Every watch is unbound and its records are erased. Nobody will get its SOS alerts.</p>
  {{else if familyName}}
    <p>You'll leave <strong>{{familyName}}</strong> and stop getting its alerts. The family keeps the children's records.</p>
  {{/if}}
  ${ERROR_TEMPLATE}
  <button class="danger">Delete my account</button>
  <small>Changed your mind? Close this page, and nothing is deleted.</small>
</form>`,
);

export const DELETED_PAGE: Page = {
  title: 'Account deleted',
  contentHtml: `
<svg class="success-icon" viewBox="0 0 24 24" fill="none" stroke="currentColor" stroke-width="3" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true"><path d="M20 6 9 17l-5-5"/></svg>
<h1>Your account is deleted</h1>
<p class="introduction">You've been signed out on every phone, and your remaining files will be gone within a day. You can close this page.</p>`,
};

export const NO_ACCOUNT_PAGE: Page = {
  title: 'No account',
  contentHtml: `
<h1>There's nothing to delete</h1>
<p class="introduction">That address has no account here. It may already have been deleted.</p>
<nav><a href="/delete-account">Try another address</a></nav>`,
};
