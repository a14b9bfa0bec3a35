import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { RecordingFiles } from '../types';

/** Where expo-audio records, within the document folder. */
const FOLDER = Platform.OS === 'ios' ? 'ExpoAudio' : 'Audio';

const pathOf = ({ name }: File | Directory): string => `${FOLDER}/${name}`;

export const recordings: RecordingFiles = {
  adopt: async (uri) => pathOf(new File(uri)),
  async list() {
    const folder = new Directory(Paths.document, FOLDER);
    return folder.exists ? folder.list().map(pathOf) : [];
  },
  async find(path) {
    const file = new File(Paths.document, path);
    return file.exists ? { uri: file.uri, sizeBytes: file.size } : null;
  },
  async remove(path) {
    const file = new File(Paths.document, path);
    if (file.exists) file.delete();
  },
};
