import type * as Sentry from '@sentry/react-native';
import type { ErrorReporter } from '../platform/error-reporter';

type SentryLibrary = Pick<typeof Sentry, 'init' | 'captureException' | 'setUser'>;

function filterFrame(frame: Sentry.StackFrame): Sentry.StackFrame {
  const { filename, abs_path, lineno, colno, in_app, platform } = frame;
  return { filename, abs_path, lineno, colno, in_app, platform, function: frame.function, module: frame.module };
}

/** Omits `value`, the error's message, which can quote an input or a response. */
function filterException({ type, mechanism, stacktrace }: Sentry.Exception): Sentry.Exception {
  return {
    type,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: { frames: stacktrace?.frames?.map(filterFrame) },
  };
}

/** The allowlist: a field that is not named here is not sent. */
function filterEvent(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { os, device } = event.contexts ?? {};
  return {
    type: event.type,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: { values: event.exception?.values?.map(filterException) },
  };
}

/** Without a `dsn` the SDK is not initialized, and its functions do nothing. */
export function createSentryErrorReporter(sentry: SentryLibrary, dsn: string | undefined): ErrorReporter {
  if (dsn) {
    sentry.init({
      dsn,
      beforeSend: filterEvent,
      // A native crash report bypasses `beforeSend`, so these options keep personal data from being collected at all.
      sendDefaultPii: false,
      maxBreadcrumbs: 0,
      attachScreenshot: false,
      attachViewHierarchy: false,
      enableAutoSessionTracking: false,
      enableAutoPerformanceTracing: false,
    });
  }
  return {
    reportError: (error) => void sentry.captureException(error),
    setUserId: (userId) => sentry.setUser(userId === null ? null : { id: userId }),
  };
}
