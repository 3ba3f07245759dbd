import { expect, test } from 'vitest';
import { startSmtpPeer } from '../../test/smtp-peer';
import { createSmtpMailer } from './smtp-mailer';

const MAIL = { to: 'linh@example.org', subject: 'Your code', text: 'Your sign-in code is 123456' };

test('mail is delivered over TLS', async () => {
  const { settings, receivedMails } = await startSmtpPeer();

  await createSmtpMailer(settings).send(MAIL);

  expect(receivedMails).toEqual([
    { recipients: ['linh@example.org'], isEncrypted: true, source: expect.stringContaining('123456') },
  ]);
});

test('a server without STARTTLS is refused', async () => {
  const { settings } = await startSmtpPeer({ disabledCommands: ['STARTTLS'], allowInsecureAuth: true });

  await expect(createSmtpMailer(settings).send(MAIL)).rejects.toThrow('STARTTLS');
});

test('a server with an untrusted certificate is refused', async () => {
  const { settings } = await startSmtpPeer();

  await expect(createSmtpMailer({ ...settings, SMTP_CA_CERTIFICATE: undefined }).send(MAIL)).rejects.toThrow(
    'certificate',
  );
});

test('a line break in the subject adds no header', async () => {
  const { settings, receivedMails } = await startSmtpPeer();

  await createSmtpMailer(settings).send({ ...MAIL, subject: 'Hello\r\nReply-To: other@example.org' });

  expect(receivedMails[0].source).not.toMatch(/^Reply-To:/m);
});
