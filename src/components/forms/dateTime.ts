import type { Millis } from '../../domain/model/time';
import type { FieldProps } from './Field';

export interface DateTimeProps extends FieldProps {
  value: Millis;
  onChange: (value: Millis) => void;
  /** With `date`, only the day is picked, and the value keeps its time of day. */
  mode?: 'datetime' | 'date';
  /** The first and last days on offer. A form still checks what it is given. */
  min?: Millis;
  max?: Millis;
}

/** The day of one instant at the time of another, on the device's calendar. */
export function onDay(day: Millis, time: Millis): Millis {
  const date = new Date(day);
  return new Date(time).setFullYear(date.getFullYear(), date.getMonth(), date.getDate());
}

/** Pickers show no seconds, so none may hide in what they report. */
export const toTheMinute = (at: Millis): Millis => new Date(at).setSeconds(0, 0);
