import { act, fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;
type ControlRole = 'button' | 'radio' | 'tab' | 'switch' | 'checkbox' | 'link';

/** Runs `action`, then lets the commands, live queries and renders that it starts finish. */
export async function actAndFlush(action: () => unknown = () => undefined): Promise<void> {
  await act(async () => {
    await action();
    await new Promise((resolve) => setTimeout(resolve));
  });
  // Effects of the renders above can start a live query or a navigation.
  await act(() => new Promise((resolve) => setTimeout(resolve)));
}

/** Returns the last match, which is in the dialog or sheet in front when there is one. */
export async function findControl(name: Name, role: ControlRole = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  return controls.at(-1)!;
}

/** Presses a control. The clock does not advance, so a repeated press is a double tap. */
export async function pressControl(name: Name, role?: ControlRole): Promise<void> {
  const control = await findControl(name, role);
  await actAndFlush(() => fireEvent.press(control));
}

export async function enterText(label: Name, text: string): Promise<void> {
  const inputs = await screen.findAllByLabelText(label);
  await actAndFlush(() => fireEvent.changeText(inputs.at(-1)!, text));
}

/** Opens the date or time field `label` and picks `2027-01-11`, `14:05` or `2027-01-11T14:05`. */
export async function pickDateTime(label: string, text: string): Promise<void> {
  await pressControl(new RegExp(`^${label}, `));
  await enterText(`${label} picker`, text);
}
