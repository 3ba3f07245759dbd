import type { migrate } from 'drizzle-orm/expo-sqlite/migrator';

/** The type of migrations.js, which drizzle-kit generates. */
declare const migrations: Parameters<typeof migrate>[1];
export default migrations;
