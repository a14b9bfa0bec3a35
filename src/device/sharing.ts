import { setStringAsync } from 'expo-clipboard';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { FileKind, Sharing } from '../types';
import { orAfter } from '../utils';

const SHEET_OPENS_MS = 1000;

const FILE_TYPES: Record<FileKind, { mimeType: string; UTI: string }> = {
  text: { mimeType: 'text/plain', UTI: 'public.plain-text' },
  backup: { mimeType: 'application/json', UTI: 'public.json' },
  audio: { mimeType: 'audio/mp4', UTI: 'public.mpeg-4-audio' },
};

export const sharing: Sharing = {
  canShareFiles: isAvailableAsync,
  shareFile: ({ uri, name }, kind) => shareAsync(uri, { ...FILE_TYPES[kind], dialogTitle: name }),
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    // On iOS it can stay pending for ever, so only an early failure is waited for.
    await orAfter(SHEET_OPENS_MS, null, Share.share({ message }));
  },
};
