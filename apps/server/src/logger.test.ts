import { expect, test } from 'vitest';
import { createLogger, type Logger } from './logger';

const error = Object.assign(
  new Error('Failed query\n    at params: linh@example.org', { cause: new Error('linh@example.org') }),
  {
    code: '23505',
    detail: 'linh@example.org',
  },
);

function captureLog(writeLog: (logger: Logger) => void) {
  const lines: string[] = [];
  writeLog(createLogger('info', { write: (line) => lines.push(line) }));
  return lines[0];
}

test.for<[string, (logger: Logger) => void]>([
  ['with a message', (logger) => logger.error({ err: error }, 'Request failed')],
  ['without a message', (logger) => logger.error({ err: error })],
  ['by itself', (logger) => logger.error(error)],
  ['with its own message', (logger) => logger.error({ err: error }, error.message)],
])('an error logged %s leaves out the values that it quotes', ([, writeLog]) => {
  expect(captureLog(writeLog)).not.toContain('linh@example.org');
});

test('a logged error keeps its code and stack frames', () => {
  const line = captureLog((logger) => logger.error({ err: error }, 'Request failed'));

  expect(JSON.parse(line).err).toMatchObject({
    code: '23505',
    stackFrames: expect.arrayContaining([expect.stringContaining('logger.test.ts')]),
  });
});

test('the value of a field outside the allowlist is omitted', () => {
  const line = captureLog((logger) => logger.info({ taskName: 'expireCommands', lat: 10.77 }, 'Task finished'));

  expect(JSON.parse(line)).toMatchObject({ taskName: 'expireCommands', lat: '[omitted]' });
});
