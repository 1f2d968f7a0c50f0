import { formatChildAge } from './child-age';

describe('formatChildAge', () => {
  it.each([
    ['2027-01-12', 'Born today'],
    ['2027-01-11', 'Born today'],
    ['2027-01-10', '1 day old'],
    ['2027-01-05', '6 days old'],
    ['2027-01-04', '1 week'],
    ['2026-12-19', '3 weeks, 2 days'],
    ['2026-10-06', '13 weeks, 6 days'],
    ['2026-10-05', '3 months'],
    ['2026-09-01', '4 months, 1 week'],
    ['2025-01-11', '2 years'],
    ['2024-10-01', '2 years, 3 months'],
  ])('describes a birth on %s as "%s" on 2027-01-11', (birthDate, expected) => {
    expect(formatChildAge(birthDate, '2027-01-11')).toBe(expected);
  });
});
