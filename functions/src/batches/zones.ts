import { TZDate, tzOffset } from '@date-fns/tz';

import { DAY, MINUTE } from '../../../src/domain/calendar';
import type { Millis, Zone } from '../../../src/domain/model/time';
import { Refused } from '../core/refused';

const YEARS_BACK = 2;
const YEARS_AHEAD = 10;

/** No zone changes its clocks twice within this. */
const STEP = 6 * DAY;

const offsetAt = (name: string, at: Millis) => tzOffset(name, new Date(at)) || 0;

/**
 * Writes out a zone's offsets for the whole years around `now`. The library's own `tzScan` finds a
 * change only to the hour, and Adelaide's fall on the half hour.
 */
export function zoneAt(name: string, now: Millis): Zone {
  requireKnownZone(name);
  const year = new Date(now).getUTCFullYear();
  const start = Date.UTC(year - YEARS_BACK, 0);
  let minutes = offsetAt(name, start);
  const offsets = [{ from: start, minutes }];
  for (let at = start; at < Date.UTC(year + YEARS_AHEAD + 1, 0); at += STEP) {
    const next = offsetAt(name, at + STEP);
    if (next === minutes) continue;
    minutes = next;
    offsets.push({ from: firstMinuteWith(name, minutes, at, at + STEP), minutes });
  }
  return { name, offsets };
}

function firstMinuteWith(name: string, minutes: number, before: Millis, after: Millis): Millis {
  if (after - before === MINUTE) return after;
  const middle = before + Math.floor((after - before) / MINUTE / 2) * MINUTE;
  return offsetAt(name, middle) === minutes
    ? firstMinuteWith(name, minutes, before, middle)
    : firstMinuteWith(name, minutes, middle, after);
}

function requireKnownZone(timeZone: string): void {
  try {
    Intl.DateTimeFormat('en', { timeZone });
  } catch {
    throw new Refused('malformed', 'That time zone is not known.');
  }
}

/** What a zone's clocks show at an instant, written as the instant at which UTC shows the same. */
export function wallTimeOf(at: Millis, { name }: Zone): Millis {
  return at + offsetAt(name, at) * MINUTE;
}

/** The reverse of `wallTimeOf`. A time that a clock change skips moves on with the clocks. */
export function instantOf(wallTime: Millis, { name }: Zone): Millis {
  const wall = new Date(wallTime);
  const minute = new TZDate(
    wall.getUTCFullYear(),
    wall.getUTCMonth(),
    wall.getUTCDate(),
    wall.getUTCHours(),
    wall.getUTCMinutes(),
    name,
  );
  return minute.getTime() + (wallTime % MINUTE);
}
