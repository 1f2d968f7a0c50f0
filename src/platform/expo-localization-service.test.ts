import type { Calendar, Locale } from 'expo-localization';

import { createExpoLocalization } from './expo-localization-service';

const LOCALE = { languageTag: 'de-DE', regionCode: 'DE', decimalSeparator: ',' } as Locale;

describe('createExpoLocalization', () => {
  it('returns the settings that the phone has at each call', () => {
    const calendar = { timeZone: 'Europe/Berlin', uses24hourClock: true } as Calendar;
    const localization = createExpoLocalization({
      getLocales: () => [LOCALE],
      getCalendars: () => [calendar],
    });
    localization.getSettings();

    calendar.timeZone = 'America/Chicago';

    expect(localization.getSettings()).toEqual({
      ...LOCALE,
      timeZone: 'America/Chicago',
      uses24HourClock: true,
    });
  });
});
