import { getWeekDrawing } from './size-drawings/week-drawings';
import { getWeekContent } from './week-content';

const WEEKS = Array.from({ length: 39 }, (_, index) => index + 4);

describe('getWeekContent', () => {
  it.each(['sizeComparison', 'growthText', 'tip'] as const)(
    'has a distinct %s for each week from 4 to 42',
    (field) => {
      const texts = WEEKS.map((week) => getWeekContent(week)[field]);

      expect(new Set(texts).size).toBe(39);
    },
  );

  it.each([3, 43])('rejects week %i', (week) => {
    expect(() => getWeekContent(week)).toThrow(`received ${week}`);
  });
});

describe('getWeekDrawing', () => {
  it('has a distinct drawing for each week from 4 to 42', () => {
    expect(new Set(WEEKS.map(getWeekDrawing)).size).toBe(39);
  });
});
