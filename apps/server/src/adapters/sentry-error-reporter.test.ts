import { expect, test } from 'vitest';
import { createSentryCapture } from '../../test/sentry-capture';
import { AppError } from '../app-error';
import { createLogger, type Logger } from '../logger';

const error = new AppError('mail_unavailable', 'to=linh@example.org', { cause: new TypeError('linh@example.org') });

async function captureEvents(writeLog: (logger: Logger) => void, options?: { hasDsn: boolean }) {
  const sentry = await createSentryCapture(options);
  writeLog(createLogger('info', { write: () => undefined }, sentry.errorReporter));
  await sentry.errorReporter.close();
  return sentry.listEvents();
}

test('a logged error is reported with its cause, code and stack frames', async () => {
  const [event] = await captureEvents((logger) => logger.error({ err: error }, 'Request failed'));

  const expectedFrame = expect.objectContaining({ filename: expect.stringContaining('sentry-error-reporter.test.ts') });
  expect(event.exception?.values).toMatchObject([
    { type: 'TypeError' },
    { type: 'AppError', value: 'mail_unavailable', stacktrace: { frames: expect.arrayContaining([expectedFrame]) } },
  ]);
});

test('an event identifies the user by id only', async () => {
  const [event] = await captureEvents((logger) => logger.error({ err: error, userId: 'user-id' }, 'Request failed'));

  expect(event.user).toEqual({ id: 'user-id' });
});

test("an event leaves out a child logger's fields", async () => {
  const [event] = await captureEvents((logger) => logger.child({ imei: '861247000000175' }).error('Uplink failed'));

  expect(JSON.stringify(event)).not.toContain('861247000000175');
});

test('a warning is not reported', async () => {
  expect(await captureEvents((logger) => logger.warn({ err: error }, 'Socket failed'))).toEqual([]);
});

test('nothing is reported without a DSN', async () => {
  expect(await captureEvents((logger) => logger.error(error), { hasDsn: false })).toEqual([]);
});
