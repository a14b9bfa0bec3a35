import { deleteTemplate, listTemplates, putTemplates, type Database } from '../database';
import { acceptName, cleanText } from '../text';
import type { Template } from '../types';
import { formatDayMonth, LIMITS, requireLength } from '../utils';

/** No date is longer than this, so a title is never longer than its pattern. */
export const DATE_PLACEHOLDER = '{date}';

export type TemplateFields = Pick<Template, 'name' | 'titlePattern' | 'body'> & { id?: string };

export interface Templates {
  list(): Promise<Template[]>;
  /** Creates a template, or changes the user's own with this id. */
  save(fields: TemplateFields): Promise<void>;
  remove(id: string): Promise<void>;
}

export function titleFromPattern(pattern: string): string {
  return pattern.replaceAll(DATE_PLACEHOLDER, formatDayMonth(new Date()));
}

export function createTemplates(db: Database, newId: () => string): Templates {
  return {
    list: () => db.read(listTemplates),
    remove: (id) => db.erase((sql) => deleteTemplate(sql, id)),
    save: ({ id = newId(), name: typed, titlePattern, body }) =>
      db.write(async (sql) => {
        const others = (await listTemplates(sql)).filter((template) => template.id !== id);
        const name = acceptName(typed, {
          what: 'template name',
          limit: LIMITS.templateName,
          taken: others.map((template) => template.name),
          whenTaken: 'A template with this name already exists.',
        });
        requireLength(titlePattern, LIMITS.title, 'title');
        requireLength(body, LIMITS.body, 'note');
        await putTemplates(sql, [
          {
            id,
            name,
            titlePattern: cleanText(titlePattern),
            body: cleanText(body),
            builtIn: false,
          },
        ]);
      }),
  };
}
