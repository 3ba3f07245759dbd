export interface Mail {
  to: string;
  subject: string;
  /** Plain text. Mail has no HTML part, so users' text needs no escaping. */
  text: string;
}

export interface Mailer {
  /** Resolves when the mail server has accepted `mail`. */
  send(mail: Mail): Promise<void>;
}
