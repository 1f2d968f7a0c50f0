import type { AndroidNativeProps } from '@react-native-community/datetimepicker';

import { pickWithAndroidDialogs } from './android-picker-dialogs';

const REQUEST = { mode: 'datetime', value: 1000, timeZone: 'America/New_York' } as const;

/** Answers successive dialogs with `answers`, where null cancels. */
function createDialogOpener(...answers: (number | null)[]) {
  return jest.fn(({ onValueChange, onDismiss }: AndroidNativeProps) => {
    const timestamp = answers.shift() ?? null;
    return timestamp === null
      ? onDismiss?.()
      : onValueChange?.({ nativeEvent: { timestamp, utcOffset: 0 } }, new Date(timestamp));
  });
}

describe('pickWithAndroidDialogs', () => {
  it('opens the time dialog on the picked date', async () => {
    const openDialog = createDialogOpener(2000, 3000);

    await pickWithAndroidDialogs(openDialog, REQUEST, false);

    expect(openDialog.mock.calls).toMatchObject([
      [{ mode: 'date', value: new Date(1000) }],
      [{ mode: 'time', value: new Date(2000) }],
    ]);
  });

  it.each([
    [[2000, 3000], 3000],
    [[2000, null], null],
    [[null], null],
  ])('resolves the answers %j to %j', async (answers, expected) => {
    expect(await pickWithAndroidDialogs(createDialogOpener(...answers), REQUEST, false)).toBe(
      expected,
    );
  });
});
