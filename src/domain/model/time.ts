/** An instant, in milliseconds since 1970. */
export type Millis = number;

/** A local calendar day, such as `2027-01-07`. Keys sort as their days do. */
export type DayKey = string;

/** A week, named by the day key of its Monday. */
export type WeekKey = string;

/** A local calendar month, such as `2027-01`. */
export type MonthKey = string;

/**
 * A time zone with its offsets written out by the server, oldest first. Devices find days and weeks
 * from this table by plain arithmetic, because Hermes has rejected valid zone names.
 */
export interface Zone {
  name: string;
  offsets: { from: Millis; minutes: number }[];
}
