import { listActivity, putSubtotal, readSubtotal } from '../database';
import type { Day, Sql } from '../types';
import { ignore, shiftDay } from '../utils';
import { currentStreak, EMPTY_TALLY, extendTally, type Tally } from './tally';

/** Totals the ledger, reading only the days since the stored subtotal, which it then moves up. */
export async function readTally(sql: Sql, today: Day): Promise<{ tally: Tally; streak: number }> {
  const subtotal = await readSubtotal<Tally>(sql, today);
  const hours = await listActivity(sql, subtotal?.throughDay);
  const earlier = hours.filter(({ day }) => day < today);
  const toYesterday = extendTally(subtotal?.total ?? EMPTY_TALLY, earlier);
  if (earlier.length) await putSubtotal(sql, shiftDay(today, -1), toYesterday).catch(ignore);
  const toToday = extendTally(
    toYesterday,
    hours.filter(({ day }) => day === today),
  );
  // After a flight west, some words are dated tomorrow.
  return {
    tally: extendTally(
      toToday,
      hours.filter(({ day }) => day > today),
    ),
    streak: currentStreak(toToday, today),
  };
}
