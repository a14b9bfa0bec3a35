import { rmSync } from 'node:fs';
import { Database } from 'node-sqlite3-wasm';
import type { Sql } from '../../src/types';

export interface NodeSql extends Sql {
  close(): void;
}

/** Real SQLite in Node, set up as expo-sqlite leaves it. */
export function openNodeSql(file: string): NodeSql {
  // A connection that was never closed leaves its lock behind.
  rmSync(`${file}.lock`, { recursive: true, force: true });
  const database = new Database(file);
  // This build enters WAL only under an exclusive lock, and turns foreign keys on by itself.
  database.exec('PRAGMA locking_mode = EXCLUSIVE; PRAGMA foreign_keys = OFF');
  return {
    exec: async (script) => database.exec(script),
    run: async (statement, params) => void database.run(statement, params),
    all: async (query, params) => database.all(query, params) as never[],
    close: () => (database.isOpen ? database.close() : undefined),
  };
}
