/** A calendar date as YYYY-MM-DD. Such strings sort in date order. */
export type LocalDate = string;

/** Milliseconds since the Unix epoch. */
export type Instant = number;

/** Both bounds are inclusive. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export interface Clock {
  getNow(): Instant;
  /** Minutes east of UTC at `instant`, in the phone's current time zone. */
  getUtcOffset(instant: Instant): number;
}
