import { openDatabaseAsync } from 'expo-sqlite';
import type { Sql } from '../types';

/** Gives the same connection each time, so that Try again never opens a second one. */
export function createDatabaseOpener(): () => Promise<Sql> {
  let connection: Sql | undefined;

  async function connect(): Promise<Sql> {
    const database = await openDatabaseAsync('sayleaf.db', { useNewConnection: true });
    return {
      exec: (script) => database.execAsync(script),
      all: (query, params = []) => database.getAllAsync(query, params),
      async run(statement, params = []) {
        await database.runAsync(statement, params);
      },
    };
  }

  return async () => (connection ??= await connect());
}
