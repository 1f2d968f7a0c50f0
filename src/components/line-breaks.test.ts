import { preventBreaksAroundNumbers } from './line-breaks';

describe('preventBreaksAroundNumbers', () => {
  it('allows a break only after a separator in a list of figures', () => {
    const text = preventBreaksAroundNumbers('5 feeds · 8 h 44 min');

    expect(text).toBe('5\u00a0feeds\u00a0· 8\u00a0h\u00a044\u00a0min');
  });
});
