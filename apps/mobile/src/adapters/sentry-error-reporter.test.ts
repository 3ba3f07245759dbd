import { createSentryErrorReporter } from './sentry-error-reporter';

// The SDK starts intervals as it loads and initializes. With real timers they would keep Jest from exiting.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual('@sentry/react-native');
afterAll(() => void jest.useRealTimers());

const DSN = 'https://key@localhost/1';

/** The real SDK without its native half, and with a transport that records instead of sending. */
function createReporter(dsn: string | undefined) {
  const envelopes = [];
  const transport = () => ({
    send: async (envelope) => ({ count: envelopes.push(envelope) }),
    flush: async () => true,
  });
  const init = (options) =>
    Sentry.init({
      ...options,
      transport,
      enableNative: false,
      // This development-only integration sends each stack trace to Metro.
      integrations: (integrations) => integrations.filter(({ name }) => name !== 'DebugSymbolicator'),
    });

  async function listSentEvents() {
    await Sentry.getClient()?.flush();
    return envelopes.flatMap(([, items]) => items.map(([, event]) => event));
  }
  return { reporter: createSentryErrorReporter({ ...Sentry, init }, dsn), listSentEvents };
}

afterEach(() => {
  Sentry.getIsolationScope().clear();
  Sentry.getCurrentScope().setClient(undefined);
});

test('an error is sent with its type and stack frames', async () => {
  const { reporter, listSentEvents } = createReporter(DSN);

  reporter.reportError(new TypeError('Invalid value'));

  const [event] = await listSentEvents();
  const frames = expect.arrayContaining([expect.objectContaining({ lineno: expect.any(Number) })]);
  expect(event.exception.values).toMatchObject([{ type: 'TypeError', stacktrace: { frames } }]);
});

test("Sentry gets only the user's id, and no message, cause, breadcrumb, tag or context", async () => {
  const { reporter, listSentEvents } = createReporter(DSN);
  const email = 'linh@example.org';
  Sentry.addBreadcrumb({ message: email });
  Sentry.setTag('email', email);
  Sentry.setExtra('email', email);
  Sentry.setContext('device', { name: email });
  Sentry.setUser({ id: 'user-id', email });

  reporter.reportError(new Error(email, { cause: new Error(email) }));

  const [event] = await listSentEvents();
  expect(JSON.stringify(event)).not.toContain(email);
});

test.each([
  ['user-id', { id: 'user-id' }],
  [null, undefined],
])('after setUserId(%j), an event has the user %j', async (userId, expectedUser) => {
  const { reporter, listSentEvents } = createReporter(DSN);
  reporter.setUserId('previous-user-id');

  reporter.setUserId(userId);
  reporter.reportError(new Error('Render failed'));

  const [event] = await listSentEvents();
  expect(event.user).toEqual(expectedUser);
});

test('the SDK is not initialized without a DSN', () => {
  const { reporter } = createReporter(undefined);

  reporter.reportError(new Error('Render failed'));

  expect(Sentry.getClient()).toBeUndefined();
});
