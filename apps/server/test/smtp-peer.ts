import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { generate as generateCertificate } from 'selfsigned';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { onTestFinished } from 'vitest';

interface ReceivedMail {
  recipients: string[];
  isEncrypted: boolean;
  source: string;
}

/** Starts a loopback SMTP server for the current test. Returns the mail that it receives and the settings that reach it. */
export async function startSmtpPeer(options: SMTPServerOptions = {}) {
  const { cert, private: key } = await generateCertificate([{ name: 'commonName', value: 'localhost' }], {
    keyType: 'ec',
    algorithm: 'sha256',
  });
  const receivedMails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    key,
    cert,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(password === 'password' ? null : new Error('Denied'), { user: username }),
    async onData(stream, { envelope, secure }, done) {
      receivedMails.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        isEncrypted: secure,
        source: await text(stream),
      });
      done();
    },
    ...options,
  });
  // A client that rejects the certificate resets the connection, which the SMTP server emits as an error.
  smtpServer.on('error', () => undefined);
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => void listener.close());

  const settings = {
    MAIL_FROM: 'family@example.org',
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: (listener.address() as AddressInfo).port,
    SMTP_USER: 'family',
    SMTP_PASSWORD: 'password',
    SMTP_CA_CERTIFICATE: cert,
  };
  return { receivedMails, settings };
}
