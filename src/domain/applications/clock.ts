/** The user's wall clock, to the minute. */
export interface Clock {
  /** `yyyy-mm-dd` */
  today: string;
  /** `HH:mm` */
  time: string;
}
