import { TEST_SETTINGS, type TestServer } from '../test-server';

export const CHILD_ENTRY_POINT = 'test/faults/server-entry.ts';

/** The `application_name` of the child process's PostgreSQL connections. */
export const CHILD_APPLICATION_NAME = 'child-server';

/** The settings of a child process that shares the database and the files of `server`. */
export function buildChildEnvironment(server: TestServer, port: number) {
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set('application_name', CHILD_APPLICATION_NAME);
  return {
    ...TEST_SETTINGS,
    DATABASE_URL: databaseUrl.toString(),
    MEDIA_DIRECTORY: server.mediaDirectory,
    PORT: String(port),
  };
}
