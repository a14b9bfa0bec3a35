import type { Services } from '../services';
import { counted } from '../utils';
import { createNoteList, type NoteList } from './noteList';
import { createNotices, type Notices } from './notices';
import { createOverlays, type Overlays } from './overlays';

export interface AppStores {
  overlays: Overlays;
  notices: Notices;
  noteList: NoteList;
}

export function createAppStores(services: Services): AppStores {
  const { lock, habits, recovery } = services;
  const overlays = createOverlays();
  const notices = createNotices();

  // A sheet may be showing a locked note's tags or opening words.
  lock.subscribe(
    ({ closings }, previous) => closings === previous.closings || overlays.dismissAll(),
  );

  habits.news.subscribe(({ earned: [first, ...others] }) => {
    const more = others.length ? ` and ${others.length} more` : '';
    if (first) notices.queue({ icon: first.icon, text: `Achievement: ${first.name}${more}` });
  });

  for (const [count, noun] of [
    [recovery.dictations, 'dictation'],
    [recovery.memos, 'voice memo'],
  ] as const) {
    if (count)
      notices.queue({
        icon: 'undo',
        text: count === 1 ? `A ${noun} was recovered.` : `${counted(count, noun)} were recovered.`,
      });
  }
  if (recovery.failure) {
    overlays.ask({
      title: 'Some speech is waiting to be recovered',
      message: `${recovery.failure} It is kept, and Sayleaf tries again each time it starts.`,
    });
  }

  return { overlays, notices, noteList: createNoteList(services) };
}
