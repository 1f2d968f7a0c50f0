import { redirectSystemPath } from './redirect-system-path';

describe('redirectSystemPath', () => {
  it('starts at Home when a URL launches the app', () => {
    expect(redirectSystemPath({ path: 'newborn://import', initial: true })).toBe('/');
  });

  it('does not navigate for a URL that arrives later', () => {
    expect(redirectSystemPath({ path: 'newborn://import', initial: false })).toBeNull();
  });

  it('keeps a route path', () => {
    expect(redirectSystemPath({ path: '/reminders', initial: true })).toBe('/reminders');
  });
});
