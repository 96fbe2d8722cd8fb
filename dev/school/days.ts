import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfToday } from 'date-fns/startOfToday';

import type { Millis } from '../../src/domain/model/time';

/** Days count from today, so -1 is yesterday. */
export const FIRST_DAY = -30;

/** The school keeps this computer's time, so its evenings look like evenings. */
export const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

const today = startOfToday();

export function timeOn(day: number, hour: number): Millis {
  return setHours(addDays(today, day), hour).getTime();
}
