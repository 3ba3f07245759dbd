import { SECOND_MS } from '@family-safety/contract/time';
import { DEMO_ADMIN, DEMO_MEMBER } from '@family-safety/dev-server/demo/demo-profiles';
import { findSignInCode, type FakeMailer } from '@family-safety/dev-server/fake-mailer';
import type { ReactNode } from 'react';
import useSWR from 'swr';

const MAIL_URL = `${import.meta.env.VITE_SERVER_URL}/dev/mail`;
const POLLING_OPTIONS = { refreshInterval: SECOND_MS, dedupingInterval: 0, errorRetryInterval: SECOND_MS };
const VISIBLE_CODE_COUNT = 2;

interface SentCode {
  emailAddress: string;
  code: string;
}

async function fetchLatestCodes(url: string): Promise<SentCode[]> {
  const response = await fetch(url);
  const { items } = (await response.json()) as { items: FakeMailer['sentMails'] };
  const sentCodes = items.flatMap((mail) => {
    const code = findSignInCode(mail);
    return code === undefined ? [] : { emailAddress: mail.to, code };
  });
  return sentCodes.slice(-VISIBLE_CODE_COUNT).reverse();
}

function LatestCodes(): ReactNode {
  const { data: sentCodes = [], error } = useSWR<SentCode[], Error>(MAIL_URL, fetchLatestCodes, POLLING_OPTIONS);
  if (error) return <p className="warning">The server is not answering. Check the terminal.</p>;
  if (sentCodes.length === 0) return <p className="muted">Your code will appear here.</p>;
  return sentCodes.map(({ emailAddress, code }) => (
    <p key={code} className="sent-code">
      <strong className="selectable">{code}</strong> <span className="muted">{emailAddress}</span>
    </p>
  ));
}

export function SignInCodes(): ReactNode {
  return (
    <section className="card sign-in">
      <div>
        <h2>Sign in</h2>
        <p className="muted">
          Use <strong className="selectable">{DEMO_ADMIN.authId}</strong> (admin) or{' '}
          <strong className="selectable">{DEMO_MEMBER.authId}</strong> (member). Any other address starts a new account.
        </p>
      </div>
      <div className="latest-codes" role="status" aria-label="Latest sign-in codes">
        <LatestCodes />
      </div>
    </section>
  );
}
