export type Clock = {
  getNow(): Date;
  /** The device's current IANA time zone, such as `Europe/Berlin`. */
  getTimeZone(): string;
};
