import { createHash, randomUUID } from 'node:crypto';
import { buildDatabaseUrl, hasDatabase, runAdministration } from '@family-safety/dev-server/development-database';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { createLogger } from '../src/logger';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../src/migrate-database';
import { startJobQueue } from '../src/scheduler/job-queue';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

/** The name contains a hash of the migrations, so a changed schema gets a new template. */
function getTemplateName(): string {
  const migrationHashes = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ hash }) => hash);
  return `family_safety_template_${createHash('sha256').update(migrationHashes.join()).digest('hex').slice(0, 16)}`;
}

function generateDatabaseName(): string {
  return `family_safety_test_${randomUUID().replaceAll('-', '')}`;
}

export function createTemplateDatabaseIfMissing(): Promise<void> {
  return runAdministration(async (client) => {
    await client.query("SELECT pg_advisory_lock(hashtext('template'))");
    if (await hasDatabase(client, getTemplateName())) return;

    // The final rename keeps an interrupted run from leaving an incomplete template.
    const draftName = generateDatabaseName();
    await client.query(`CREATE DATABASE ${draftName}`);
    await migrateDatabase(buildDatabaseUrl(draftName));
    const jobs = await startJobQueue(buildDatabaseUrl(draftName), createLogger('error'));
    await jobs.stop();
    await client.query(`ALTER DATABASE ${draftName} RENAME TO ${getTemplateName()}`);
  });
}

/** The default template has the current schema. PostgreSQL's `template0` has no table. */
export async function createTestDatabase(templateName = getTemplateName()): Promise<TestDatabase> {
  const databaseName = generateDatabaseName();
  await runAdministration((client) => client.query(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`));
  return {
    url: buildDatabaseUrl(databaseName),
    async drop() {
      await runAdministration((client) => client.query(`DROP DATABASE ${databaseName} WITH (FORCE)`));
    },
  };
}
