import type { ErrorReporter } from '@family-safety/mobile/src/platform/error-reporter';

export const errorReporter: ErrorReporter = {
  reportError: (error) => console.error('A phone reports this error to Sentry:', error),
  setUserId: () => undefined,
};
