import type { Sql } from '../../types';
import { createTables } from './001-tables';
import { addBuiltInTemplates } from './002-builtInTemplates';

/** `PRAGMA user_version` counts how many have run. Add to the end, and never edit a released one. */
export const MIGRATIONS: readonly ((sql: Sql) => Promise<void>)[] = [
  createTables,
  addBuiltInTemplates,
];
