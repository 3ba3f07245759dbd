export interface LocaleSettings {
  /** A BCP 47 tag, such as "en-GB". */
  languageTag: string;
  /** ISO 3166-1 alpha-2. */
  regionCode: string | null;
  /** An IANA name. */
  timeZone: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
