import { createTransport, type Event } from '@sentry/node';
import { createSentryErrorReporter } from '../src/adapters/sentry-error-reporter';
import type { ErrorReporter } from '../src/error-reporter';

export interface SentryCapture {
  errorReporter: ErrorReporter;
  /** The JSON lines of every envelope that the SDK has sent: headers and events. */
  lines: string[];
  listEvents(): Event[];
}

/** The real adapter and SDK, with a transport that records instead of sending. */
export async function createSentryCapture({ hasDsn = true } = {}): Promise<SentryCapture> {
  const lines: string[] = [];
  const errorReporter = await createSentryErrorReporter(hasDsn ? 'https://key@localhost/1' : undefined, (options) =>
    createTransport(options, ({ body }) => {
      lines.push(...Buffer.from(body).toString().split('\n'));
      return Promise.resolve({ statusCode: 200 });
    }),
  );
  return {
    errorReporter,
    lines,
    listEvents: () => lines.map((line) => JSON.parse(line) as Event).filter((item) => 'platform' in item),
  };
}
