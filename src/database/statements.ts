import type { Sql, SqlValue } from '../types';
import { inBatches } from '../utils';

const MOST_PARAMETERS = 32_766;

/** Follows `IN` to match a list that is bound as one JSON parameter. */
export const LIST = '(SELECT value FROM json_each(?))';

/** The only value of a query that always gives one row. */
export async function selectValue<Value>(
  sql: Sql,
  query: string,
  params?: SqlValue[],
): Promise<Value> {
  return (await selectColumn<Value>(sql, query, params))[0] as Value;
}

export async function selectColumn<Value>(
  sql: Sql,
  query: string,
  params?: SqlValue[],
): Promise<Value[]> {
  const rows = await sql.all<Record<string, Value>>(query, params);
  return rows.map((row) => Object.values(row)[0] as Value);
}

/** An upsert, because `INSERT OR REPLACE` would fire delete cascades. */
export function orUpdate(key: string, columns: readonly string[]): string {
  const changes = columns
    .filter((column) => column !== key)
    .map((column) => `${column} = excluded.${column}`);
  return `ON CONFLICT (${key}) DO UPDATE SET ${changes.join(', ')}`;
}

/** Columns are named as the fields are. Many rows share a statement, which saves native calls. */
export async function insertRows<Column extends string>(
  sql: Sql,
  table: string,
  columns: readonly Column[],
  rows: readonly Record<NoInfer<Column>, SqlValue | boolean>[],
  onConflict = '',
): Promise<void> {
  const placeholders = `(${columns.map(() => '?').join(',')})`;
  for (const batch of inBatches(rows, Math.floor(MOST_PARAMETERS / columns.length))) {
    const values = batch.flatMap((row) => columns.map((column): SqlValue | boolean => row[column]));
    await sql.run(
      `INSERT INTO ${table} (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(',')} ${onConflict}`,
      values.map((value) => (typeof value === 'boolean' ? Number(value) : value)),
    );
  }
}
