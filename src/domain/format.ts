import { daysBetween, HOUR, MINUTE, SECOND, weekdayOf } from './calendar';
import type { Question } from './model/question';
import type { DayKey, Millis, MonthKey } from './model/time';

// Instants are worded in the device's own zone. These few English patterns are written out because
// every first screen needs them, and a date formatter with its locale would slow the start.

/** Stands for a figure with nothing behind it, which must never read as zero. */
export const DASH = '–';

// prettier-ignore
const MONTHS = [
  'January', 'February', 'March', 'April', 'May', 'June',
  'July', 'August', 'September', 'October', 'November', 'December',
];
export const weekdayNames = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const twoDigits = (value: number) => String(value).padStart(2, '0');
const monthName = (key: MonthKey | DayKey) => MONTHS[Number(key.slice(5, 7)) - 1] ?? '';

/** A whole number: `12,345`. */
export const formatNumber = (value: number) =>
  String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');

/** `1 student`, `3 students`, `2 batches`. */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

/** A share from 0 to 1. Only all is 100% and only none is 0%, so 199 of 200 reads 99%. */
export function formatPercent(share: number | null): string {
  if (share === null || !Number.isFinite(share)) return DASH;
  // Rounded twice because 0.575 × 100 falls just short of 57.5 in binary.
  const percent = Math.round(share * 1e8) / 1e6;
  const whole = Math.round(percent);
  return `${percent > 0 && percent < 100 ? Math.min(99, Math.max(1, whole)) : whole}%`;
}

/** `45 s`, `2 min 5 s`, `1 h 30 min`. */
export function formatDuration(seconds: number | null): string {
  if (seconds === null) return DASH;
  const whole = Math.max(0, Math.round(seconds));
  const [h, min, s] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60, whole % 60];
  if (h > 0) return min > 0 ? `${h} h ${min} min` : `${h} h`;
  if (min > 0) return s > 0 ? `${min} min ${s} s` : `${min} min`;
  return `${s} s`;
}

/** `1:05`. Rounds up, so that a countdown shows 0:00 only when the time is over. */
export function formatClock(seconds: number): string {
  const whole = Math.max(0, Math.ceil(seconds));
  return `${Math.floor(whole / 60)}:${twoDigits(whole % 60)}`;
}

/** The time for one question: `4.2 s`. */
export function formatPace(ms: number | null): string {
  if (ms === null || !Number.isFinite(ms)) return DASH;
  return ms < MINUTE ? `${(ms / SECOND).toFixed(1)} s` : formatDuration(ms / SECOND);
}

/** `1st`, `22nd`, `113th`. */
export function formatRank(rank: number | null): string {
  if (rank === null) return DASH;
  const teen = Math.floor(rank / 10) % 10 === 1;
  return `${rank}${teen ? 'th' : (['th', 'st', 'nd', 'rd'][rank % 10] ?? 'th')}`;
}

/** With a true minus sign, which is as wide as a digit and is read aloud as "minus". */
export const formatSigned = (value: number) => (value < 0 ? `−${-value}` : String(value));

/** A question on one line: `12 + 7 − 3`, `24 × 6`, `84 ÷ 7`. */
export function formatSum({ operands, operator }: Pick<Question, 'operands' | 'operator'>): string {
  if (operator === 'multiply') return operands.join(' × ');
  if (operator === 'divide') return operands.join(' ÷ ');
  return operands
    .map((value, row) =>
      row === 0 ? formatSigned(value) : `${value < 0 ? '−' : '+'} ${Math.abs(value)}`,
    )
    .join(' ');
}

/** The day that the device's calendar shows at an instant. */
export function localDay(at: Millis): DayKey {
  const date = new Date(at);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

/** The instant at which a day starts on the device. */
export function localDayStart(day: DayKey): Millis {
  const [year = 0, month = 1, date = 1] = day.split('-').map(Number);
  return new Date(year, month - 1, date).getTime();
}

/** `7 Jan` */
export const formatDay = (day: DayKey) => `${Number(day.slice(8))} ${monthName(day).slice(0, 3)}`;

/** `Thu 7 Jan` */
export const formatWeekday = (day: DayKey) => `${weekdayNames[weekdayOf(day)]} ${formatDay(day)}`;

/** `January 2027` */
export const formatMonth = (month: MonthKey) => `${monthName(month)} ${month.slice(0, 4)}`;

/** `7 Jan 2027` */
export const formatDate = (at: Millis) =>
  `${formatDay(localDay(at))} ${new Date(at).getFullYear()}`;

/** `6:05 pm` */
export function formatTime(at: Millis): string {
  const date = new Date(at);
  const hours = date.getHours();
  return `${hours % 12 || 12}:${twoDigits(date.getMinutes())} ${hours < 12 ? 'am' : 'pm'}`;
}

function nearDay(at: Millis, now: Millis): string {
  const days = daysBetween(localDay(now), localDay(at));
  const named = ['yesterday', 'today', 'tomorrow'][days + 1];
  return named ?? (Math.abs(days) < 180 ? formatWeekday(localDay(at)) : formatDate(at));
}

/** `today, 6:05 pm`, `Sat 9 Jan, 6:05 pm`; with the year when it is far off. */
export const formatWhen = (at: Millis, now: Millis) => `${nearDay(at, now)}, ${formatTime(at)}`;

/** `just now`, `5 min ago`, `3 h ago`, `yesterday`, `4 days ago`, then the date. */
export function formatAgo(at: Millis, now: Millis): string {
  const passed = now - at;
  if (passed < MINUTE) return 'just now';
  if (passed < HOUR) return `${Math.floor(passed / MINUTE)} min ago`;
  const days = daysBetween(localDay(at), localDay(now));
  if (days === 0) return `${Math.floor(passed / HOUR)} h ago`;
  return days > 1 && days < 7 ? `${days} days ago` : nearDay(at, now);
}

/** `Due in 20 min`, `Due tomorrow, 6:00 pm`, `Was due yesterday, 6:00 pm`. */
export function formatDue(dueAt: Millis, now: Millis): string {
  const left = dueAt - now;
  if (left < 0) return `Was due ${formatWhen(dueAt, now)}`;
  if (left < HOUR) return `Due in ${Math.max(1, Math.floor(left / MINUTE))} min`;
  return `Due ${formatWhen(dueAt, now)}`;
}
