import { render } from '@testing-library/react-native';

import { WeekRing } from './week-ring';

const WEEKS = Array.from({ length: 39 }, (_, index) => index + 4);

describe('WeekRing', () => {
  // react-native-svg logs a color or transform that it cannot parse, and then omits it.
  it.each(WEEKS)('renders week %i with no parser error', (week) => {
    const errorSpy = jest.spyOn(console, 'error');
    const warningSpy = jest.spyOn(console, 'warn');

    render(<WeekRing week={week} size={240} />);

    expect([...errorSpy.mock.calls, ...warningSpy.mock.calls]).toEqual([]);
  });
});
