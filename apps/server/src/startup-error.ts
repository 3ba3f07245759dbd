/** A problem with the settings or the environment. Entry points print `message` without a stack trace. */
export class StartupError extends Error {
  override readonly name = 'StartupError';
}

export function exitOnStartupError(error: unknown): never {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
