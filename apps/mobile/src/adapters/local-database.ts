import { getRandomValues } from 'expo-crypto';
import * as secureStore from 'expo-secure-store';
import * as sqlite from 'expo-sqlite';
import { createLocalDatabase } from '../database/create-local-database';
import { createEncryptedDatabaseFile } from './encrypted-database-file';

export const localDatabase = createLocalDatabase(createEncryptedDatabaseFile({ sqlite, secureStore, getRandomValues }));
