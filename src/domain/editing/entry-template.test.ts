import { CHILD_ID, createBottleFeed, createPumpSession } from '@test/factories';
import { DEFAULT_NOW, parseInstant } from '@test/instants';

import {
  createEntryTemplate,
  getAddableEntryTypes,
  getInitialInstant,
  type TemplateSource,
} from './entry-template';

const SOURCE: TemplateSource = {
  initialAt: DEFAULT_NOW,
  childId: CHILD_ID,
  lastBottleWithAmount: createBottleFeed({ amountMl: 73.925, contents: 'formula', note: 'Slow' }),
  lastPumpWithAmount: createPumpSession({ leftMl: 70, rightMl: 50 }),
  medicineName: '',
};

describe('createEntryTemplate', () => {
  it("copies the latest bottle's amount and contents, but not its note or time", () => {
    expect(createEntryTemplate('bottle', SOURCE)).toMatchObject({
      amountMl: 73.925,
      contents: 'formula',
      note: null,
      startAt: DEFAULT_NOW,
    });
  });

  it("copies the latest pump's values and assigns no child", () => {
    expect(createEntryTemplate('pump', SOURCE)).toMatchObject({
      childId: null,
      leftMl: 70,
      rightMl: 50,
      totalMl: 120,
      durationMinutes: 15,
    });
  });

  it('leaves the dose empty for a named medicine', () => {
    const template = createEntryTemplate('medicine', { ...SOURCE, medicineName: 'Iron' });

    expect(template).toMatchObject({ name: 'Iron', dose: null });
  });

  it("returns null for a child's type without a child", () => {
    expect(createEntryTemplate('diaper', { ...SOURCE, childId: null })).toBeNull();
  });
});

describe('getInitialInstant', () => {
  it.each([
    ['2026-12-19', '2026-12-19T12:00'],
    ['2027-01-11', '2027-01-11T09:00'],
    ['2027-02-30', '2027-01-11T09:00'],
    ['1900-01-01', '2027-01-11T09:00'],
    ['', '2027-01-11T09:00'],
  ])('for "%s" at 2027-01-11T09:00 is %s', (dateText, expected) => {
    const instant = getInitialInstant(
      dateText,
      parseInstant('2027-01-11T09:00'),
      'America/New_York',
    );

    expect(instant).toBe(parseInstant(expected));
  });
});

describe('getAddableEntryTypes', () => {
  it('offers only contractions before there is a child', () => {
    expect(getAddableEntryTypes('pregnancy', false)).toEqual(['contraction']);
  });

  it('leaves out contractions after the birth', () => {
    expect(getAddableEntryTypes('newborn', true)).not.toContain('contraction');
  });

  it('offers all nine types in a pregnancy beside an older child', () => {
    expect(getAddableEntryTypes('pregnancy', true)).toHaveLength(9);
  });
});
