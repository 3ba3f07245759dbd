import type { LocalDatabase } from '@family-safety/mobile/src/platform/local-database';

export const localDatabase: LocalDatabase = {};
