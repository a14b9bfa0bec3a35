import type { Instant } from '../types';
import { clamp, DAY_MS } from '../utils';

export const RETENTION_DAYS = 30;

/** Notes deleted at or before this time are due to be purged. */
export function purgeCutoff(): Instant {
  return new Date(Date.now() - RETENTION_DAYS * DAY_MS).toISOString();
}

export function daysLeft(deletedAt: Instant): number {
  return clamp(
    Math.ceil((Date.parse(deletedAt) - Date.parse(purgeCutoff())) / DAY_MS),
    0,
    RETENTION_DAYS,
  );
}
