export interface LocaleSettings {
  /** BCP 47 tag, such as `en-US`. */
  languageTag: string;
  /** ISO 3166-1 alpha-2 code. */
  regionCode: string | null;
  /** IANA name, such as `America/New_York`. */
  timeZone: string;
  uses24HourClock: boolean;
  decimalSeparator: string;
}
