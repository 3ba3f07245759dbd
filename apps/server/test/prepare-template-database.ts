import { exitOnStartupError } from '../src/startup-error';
import { createTemplateDatabaseIfMissing } from './test-database';

/** The global setup of every test runner that needs PostgreSQL. */
export default function prepareTemplateDatabase(): Promise<void> {
  return createTemplateDatabaseIfMissing().catch(exitOnStartupError);
}
