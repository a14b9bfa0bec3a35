import {
  deleteFolder,
  listFolders,
  listFoldersWithCounts,
  putFolders,
  type Database,
} from '../database';
import { acceptName } from '../text';
import type { Folder } from '../types';
import { instantNow, LIMITS } from '../utils';

export type CountedFolder = Folder & { noteCount: number };

export interface Folders {
  list(): Promise<Folder[]>;
  listWithCounts(): Promise<CountedFolder[]>;
  /** Creates a folder, or changes the one with this id. Gives its id. */
  save(fields: { id?: string; name: string; color: string }): Promise<string>;
  /** Its notes move to "No folder". */
  remove(id: string): Promise<void>;
}

export function createFolders(db: Database, newId: () => string): Folders {
  return {
    list: () => db.read(listFolders),
    listWithCounts: () => db.read(listFoldersWithCounts),
    remove: (id) => db.erase((sql) => deleteFolder(sql, id)),
    save: ({ id = newId(), name: typed, color }) =>
      db.write(async (sql) => {
        const all = await listFolders(sql);
        const name = acceptName(typed, {
          what: 'folder name',
          limit: LIMITS.folderName,
          taken: all.filter((folder) => folder.id !== id).map((folder) => folder.name),
          whenTaken: 'A folder with this name already exists.',
        });
        const fresh = { sortOrder: (all.at(-1)?.sortOrder ?? -1) + 1, createdAt: instantNow() };
        await putFolders(sql, [
          { ...(all.find((folder) => folder.id === id) ?? fresh), id, name, color },
        ]);
        return id;
      }),
  };
}
