import { openDatabaseAsync } from 'expo-sqlite';

import { DATABASE_NAME, type Sql } from './database';

export const connect = (): Promise<Sql> => openDatabaseAsync(DATABASE_NAME);
