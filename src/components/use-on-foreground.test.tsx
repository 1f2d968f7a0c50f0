import { render } from '@testing-library/react-native';
import { memo } from 'react';
import { AppState } from 'react-native';

import { useOnForeground } from './use-on-foreground';

const MemoizedSubscriber = memo(function Subscriber({ listener }: { listener: () => void }): null {
  useOnForeground(listener);
  return null;
});

describe('useOnForeground', () => {
  it('calls the latest listener of a memoized component', () => {
    const addEventListener = jest.spyOn(AppState, 'addEventListener');
    const latestListener = jest.fn();
    const { rerender } = render(<MemoizedSubscriber listener={jest.fn()} />);
    rerender(<MemoizedSubscriber listener={latestListener} />);

    addEventListener.mock.lastCall?.[1]('active');

    expect(latestListener).toHaveBeenCalledTimes(1);
  });
});
