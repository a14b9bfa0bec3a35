import type { Sql, Template } from '../types';
import { insertRows, orUpdate } from './statements';

const COLUMNS = ['id', 'name', 'titlePattern', 'body', 'builtIn'] as const;

export async function listTemplates(sql: Sql): Promise<Template[]> {
  const rows = await sql.all<Omit<Template, 'builtIn'> & { builtIn: number }>(
    'SELECT * FROM templates ORDER BY rowid',
  );
  return rows.map((row) => ({ ...row, builtIn: row.builtIn === 1 }));
}

export function putTemplates(sql: Sql, templates: readonly Template[]): Promise<void> {
  return insertRows(
    sql,
    'templates',
    COLUMNS,
    templates,
    `${orUpdate('id', COLUMNS)} WHERE NOT builtIn`,
  );
}

export function deleteTemplate(sql: Sql, id: string): Promise<void> {
  return sql.run('DELETE FROM templates WHERE id = ? AND NOT builtIn', [id]);
}
