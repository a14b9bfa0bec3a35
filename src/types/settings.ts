import type { Instant } from './notes';

export type Appearance = 'system' | 'light' | 'dark';

/** The settings that travel in a backup. */
export interface PortableSettings {
  locale: string;
  preferOnDevice: boolean;
  spokenPunctuation: boolean;
  lockTimeoutSec: number;
  lastBackupAt: Instant | null;
  appearance: Appearance;
  vocabulary: string[];
}

export interface Settings extends PortableSettings {
  /** Languages whose audio the user has let this phone's speech service send away. */
  networkConsents: string[];
  reminderDismissedAt: Instant | null;
}
