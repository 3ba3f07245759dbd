import { SECOND_MS } from '@family-safety/contract/time';
import { createTransport } from 'nodemailer';
import type { ProductionConfig } from '../config';
import type { Mailer } from '../mail/mailer';

const IMPLICIT_TLS_PORT = 465;
const SMTP_TIMEOUT_MS = 10 * SECOND_MS;

type SmtpConfig = Pick<
  ProductionConfig,
  'MAIL_FROM' | 'SMTP_HOST' | 'SMTP_PORT' | 'SMTP_USER' | 'SMTP_PASSWORD' | 'SMTP_CA_CERTIFICATE'
>;

export function createSmtpMailer(config: SmtpConfig): Mailer {
  const transport = createTransport({
    host: config.SMTP_HOST,
    port: config.SMTP_PORT,
    secure: config.SMTP_PORT === IMPLICIT_TLS_PORT,
    // Without `requireTLS`, nodemailer sends in plaintext to a server that does not advertise STARTTLS.
    requireTLS: true,
    tls: { ca: config.SMTP_CA_CERTIFICATE },
    auth: config.SMTP_USER === undefined ? undefined : { user: config.SMTP_USER, pass: config.SMTP_PASSWORD },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });

  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from: config.MAIL_FROM, to: { name: '', address: to }, subject, text });
    },
  };
}
