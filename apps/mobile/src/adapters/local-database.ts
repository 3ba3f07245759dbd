import type { LocalDatabase } from '../platform/local-database';

export const localDatabase: LocalDatabase = {};
