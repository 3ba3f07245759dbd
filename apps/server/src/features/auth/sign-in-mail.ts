import { SIGN_IN_CODE_LIFETIME_MS } from '@family-safety/contract/auth';
import { MINUTE_MS } from '@family-safety/contract/time';
import type { Mail } from '../../mail/mailer';

export function buildSignInMail(emailAddress: string, code: string): Mail {
  return {
    to: emailAddress,
    subject: 'Your Family Safety Tracker sign-in code',
    text: [
      `Your sign-in code is ${code}`,
      `It works once and expires in ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes. Never share it with anyone.`,
      "If you didn't ask for this code, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}
