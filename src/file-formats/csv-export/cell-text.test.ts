import { formatCellInstant } from './cell-text';

describe('formatCellInstant', () => {
  it.each([
    ['UTC', '2027-01-11T09:00:00+00:00'],
    ['America/New_York', '2027-01-11T09:00:00.250-05:00'],
    ['America/St_Johns', '2027-07-11T23:59:59-02:30'],
    ['Asia/Kathmandu', '2027-01-11T00:00:00+05:45'],
  ])('writes an instant in %s as %s', (timeZone, expected) => {
    expect(formatCellInstant(Date.parse(expected), timeZone)).toBe(expected);
  });
});
