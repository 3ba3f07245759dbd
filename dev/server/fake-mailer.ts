import type { Mail, Mailer } from '@family-safety/server/mail/mailer';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  sentMails: Mail[];
  /** Returns the code in the newest sign-in mail to `emailAddress`, and throws if there is none. */
  getLatestCode(emailAddress: string): string;
}

export function findSignInCode({ text }: Mail): string | undefined {
  return /sign-in code is (\d+)/.exec(text)?.[1];
}

/** Records mail in memory instead of sending it. */
export function createFakeMailer(): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    send(mail) {
      sentMails.push(mail);
      return Promise.resolve();
    },
    getLatestCode(emailAddress) {
      const code = sentMails
        .filter((mail) => mail.to === emailAddress)
        .map(findSignInCode)
        .findLast(Boolean);
      if (code === undefined) throw new Error(`No sign-in code was sent: emailAddress=${emailAddress}`);
      return code;
    },
  };
}
