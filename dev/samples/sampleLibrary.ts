import type { Backup } from '../../src/backup';
import { DAY_MS, HOUR_MS } from '../../src/utils';
import { backupOf, sampleActivity, seededRandom, type SampleNote } from './backupParts';

const NOTES: SampleNote[] = [
  {
    title: 'Launch meeting',
    body: 'We agreed to move the launch to the second week of April. Support wants the help pages a week before the launch, _not_ a day.\n\n**Action items**\n- [x] Rewrite the launch email\n- [ ] Book the photographer\n- [ ] Check launch prices with finance',
    folder: 'Work',
    tags: ['launch'],
    isPinned: true,
    isFavorite: true,
    dictationMs: 38_000,
    agoMs: HOUR_MS,
  },
  {
    title: 'Chapter four, the ferry',
    body: 'Marta counted the gulls until there were none left to count. The steward brought tea that tasted of the urn, and she drank it because it was something to hold.\n\nNobody on the island knew that she was coming.',
    folder: 'Book',
    tags: ['draft'],
    isFavorite: true,
    dictationMs: 380_000,
    agoMs: 2 * HOUR_MS,
  },
  {
    title: 'Journal',
    body: 'Slept badly, walked anyway. I think I am going to say yes to Lisbon.',
    folder: 'Journal',
    isLocked: true,
    agoMs: DAY_MS,
  },
  {
    title: 'Things for the weekend',
    body: 'Coffee filters, a bicycle pump, something for the garden that the slugs will leave alone.',
    tags: ['errands', 'home'],
    agoMs: 2 * DAY_MS,
  },
  {
    title: 'Interview with the harbor master',
    body: 'She began on the dredger at nineteen and has not left the estuary since.\n\n**To verify**\n- [ ] The year of the flood\n- [ ] Who paid for the new quay',
    folder: 'Work',
    dictationMs: 1_260_000,
    agoMs: 3 * DAY_MS,
  },
  {
    title: 'Übung 7: Präpositionen',
    body: 'Das Café liegt an der Straße hinter dem Bahnhof.',
    folder: 'Classes',
    tags: ['german'],
    agoMs: 4 * DAY_MS,
  },
  {
    body: '明日は東京に行く。新しいカメラを忘れないこと。',
    folder: 'Classes',
    tags: ['japanese'],
    agoMs: 9 * DAY_MS,
  },
  {
    body: 'What if the lighthouse keeper is the one who wrote the letters?',
    folder: 'Book',
    tags: ['idea'],
    agoMs: 16 * DAY_MS,
  },
];

/** A few notes and half a year of history, to look at the screens with. */
export function sampleLibrary(): Backup {
  return backupOf('sample', NOTES, sampleActivity(182, seededRandom(7)));
}
