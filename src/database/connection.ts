import { createStore } from 'zustand/vanilla';
import type { Observable, Sql } from '../types';
import { createQueue, ignore, Refusal } from '../utils';
import { MIGRATIONS } from './migrations';
import { selectValue } from './statements';

type Job<Result> = (sql: Sql) => Promise<Result>;

/** The one connection. Jobs run one at a time, so a job must not wait for another. */
export interface Database {
  read<Result>(job: Job<Result>): Promise<Result>;
  /** One transaction. */
  write<Result>(job: Job<Result>): Promise<Result>;
  /** A write that changes nothing on any screen. */
  writeQuietly<Result>(job: Job<Result>): Promise<Result>;
  /** A write after which the text that it deleted is in none of the database's files. */
  erase<Result>(job: Job<Result>): Promise<Result>;
  /** Goes up with every write but the quiet ones. */
  revision: Observable<number>;
}

// Sorting stays in memory so that no text reaches a temporary file.
const PRAGMAS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -16000;
`;

async function transact<Result>(sql: Sql, job: Job<Result>): Promise<Result> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await job(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and the second rollback must not hide why.
    await sql.exec('ROLLBACK').catch(ignore);
    throw error;
  }
}

async function migrate(sql: Sql): Promise<void> {
  const version = await selectValue<number>(sql, 'PRAGMA user_version');
  if (version > MIGRATIONS.length) {
    throw new Refusal(
      'These notes were saved by a newer version of Sayleaf. Update the app to open them.',
    );
  }
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await transact(sql, async () => {
      await migration(sql);
      await sql.exec(`PRAGMA user_version = ${index + 1}`);
    });
  }
}

export async function openDatabase(sql: Sql): Promise<Database> {
  // The delete has already committed, so a failure here is left for the next launch to mend.
  const emptyLog = (): Promise<void> => sql.exec('PRAGMA wal_checkpoint(TRUNCATE)').catch(ignore);

  await sql.exec(PRAGMAS);
  await migrate(sql);
  await emptyLog();

  const enqueue = createQueue();
  const revision = createStore(() => 0);

  async function change<Result>(job: Job<Result>): Promise<Result> {
    const result = await transact(sql, job);
    revision.setState((count) => count + 1);
    return result;
  }

  return {
    revision,
    read: (job) => enqueue(() => job(sql)),
    write: (job) => enqueue(() => change(job)),
    writeQuietly: (job) => enqueue(() => transact(sql, job)),
    erase: (job) => enqueue(() => change(job).finally(emptyLog)),
  };
}
