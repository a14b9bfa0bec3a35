import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import type { Transfers } from '../types';

const outbox = (): Directory => new Directory(Paths.cache, 'Outbox');

/** Each file has a folder of its own, named for its time, so that it can keep the name it was given. */
function placeFor(name: string): File {
  const folder = new Directory(outbox(), `${Date.now()}-${randomUUID()}`);
  folder.create({ intermediates: true });
  return new File(folder, name);
}

/** The picker never removes its copies. Going by folder, this cannot touch the user's own file. */
function removePickerCopies(): void {
  const folder = new Directory(Paths.cache, 'DocumentPicker');
  if (folder.exists) folder.delete();
}

export const transfers: Transfers = {
  create(name) {
    const file = placeFor(name);
    file.create();
    return { name, uri: file.uri, append: (text) => file.write(text, { append: true }) };
  },
  async copy(uri, name) {
    const file = placeFor(name);
    await new File(uri).copy(file);
    return { name, uri: file.uri };
  },
  async pick() {
    // Android often labels JSON as a stream of bytes, so no type is ruled out.
    const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { sizeBytes: file.size, bytes: () => file.bytes(), release: removePickerCopies };
  },
  sweep(time) {
    removePickerCopies();
    for (const folder of outbox().exists ? outbox().list() : []) {
      if (parseInt(folder.name, 10) < time) folder.delete();
    }
  },
};
